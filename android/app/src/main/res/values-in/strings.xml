<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="open_app_hint">Ketuk untuk membuka</string>
    <string name="widget_description">Aktifkan alarm dengan sekali ketuk</string>
</resources>
