<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="open_app_hint">తెరవడానికి నొక్కండి</string>
    <string name="widget_description">ఒక్క ట్యాప్‌తో అలారం ఆన్ చేయండి</string>
</resources>
