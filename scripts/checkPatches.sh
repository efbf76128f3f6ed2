#!/bin/sh
# A phase of the Xcode build. After `npm ci` CocoaPods' locks still match, so Xcode would build the
# unpatched audio library, which filters a violin as speech.
cd "$(dirname "$0")/.." || exit 1
for file in patches/*.patch; do
  if ! patch --reverse --force --dry-run --fuzz=0 --strip=1 <"$file" >/dev/null 2>&1; then
    echo "error: $file is not applied. Run 'npm run preios', then build again."
    exit 1
  fi
done
