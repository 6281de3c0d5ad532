<?xml version="1.0" encoding="utf-8"?>
<!-- The shapes of assets/app-icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="720"
    android:viewportHeight="720">
    <group android:translateX="-162" android:translateY="-136">
        <path android:fillAlpha="0.55" android:fillColor="#FFFFFF" android:pathData="M250,262 L294,226 L822,700 L412,752 Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M408,736 a216,82 0 1,0 432,0 a216,82 0 1,0 -432,0 Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M204,232 a58,58 0 1,0 116,0 a58,58 0 1,0 -116,0 Z" />
    </group>
</vector>
