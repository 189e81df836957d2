<?xml version="1.0" encoding="utf-8"?>
<!-- Translated text is in src/i18n/locales, and reaches Kotlin in the engine's snapshot. -->
<resources>
    <string name="app_name" translatable="false">StayPut</string>
</resources>
