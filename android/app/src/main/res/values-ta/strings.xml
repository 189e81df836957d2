<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="open_app_hint">திறக்கத் தட்டவும்</string>
    <string name="widget_description">ஒரே தட்டலில் அலாரத்தை இயக்கவும்</string>
</resources>
