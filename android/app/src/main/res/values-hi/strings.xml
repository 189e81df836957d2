<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="open_app_hint">खोलने के लिए टैप करें</string>
    <string name="widget_description">एक टैप से अलार्म चालू करें</string>
</resources>
