<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="open_app_hint">খুলতে ট্যাপ করুন</string>
    <string name="widget_description">এক ট্যাপে অ্যালার্ম চালু করুন</string>
</resources>
