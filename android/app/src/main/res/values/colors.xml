<resources>
    <color name="bootsplash_background">#000000</color>
    <color name="accent">#5F9EA0</color>
</resources>
