<?xml version="1.0" encoding="utf-8"?>
<!-- The shapes of assets/app-icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1664"
    android:viewportHeight="1664">
    <group android:translateX="320" android:translateY="320">
        <path android:fillAlpha="0.55" android:fillColor="#FFFFFF" android:pathData="M250,262 L294,226 L822,700 L412,752 Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M408,736 a216,82 0 1,0 432,0 a216,82 0 1,0 -432,0 Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M204,232 a58,58 0 1,0 116,0 a58,58 0 1,0 -116,0 Z" />
    </group>
</vector>
