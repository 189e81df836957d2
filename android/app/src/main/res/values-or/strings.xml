<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="open_app_hint">ଖୋଲିବାକୁ ଟାପ୍ କରନ୍ତୁ</string>
    <string name="widget_description">ଗୋଟିଏ ଟାପ୍‌ରେ ଆଲାର୍ମ ଚାଲୁ କରନ୍ତୁ</string>
</resources>
