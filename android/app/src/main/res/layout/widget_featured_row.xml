<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/widget_row"
    style="@style/WidgetRow"
    android:gravity="bottom"
    android:orientation="vertical"
    android:paddingBottom="6dp">

    <TextView
        android:id="@+id/widget_label"
        style="@style/WidgetText.Heading"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:autoSizeMaxTextSize="32sp"
        android:autoSizeMinTextSize="10sp"
        android:autoSizeTextType="uniform"
        android:gravity="bottom" />

    <TextView
        android:id="@+id/widget_title"
        style="@style/WidgetText.BodyStrong" />

    <TextView
        android:id="@+id/widget_detail"
        style="@style/WidgetText.Caption" />
</LinearLayout>
