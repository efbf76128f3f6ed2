<resources>
    <string name="app_name">Violin Intonation</string>
</resources>
