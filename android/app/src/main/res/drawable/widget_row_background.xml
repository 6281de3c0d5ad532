<?xml version="1.0" encoding="utf-8"?>
<selector xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@drawable/widget_tile" android:state_pressed="true" />
    <item android:drawable="@android:color/transparent" />
</selector>
