<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/widget_row"
    style="@style/WidgetRow">

    <!-- The tile repeats the dates beside it, so it keeps its size at any font scale. -->
    <LinearLayout
        android:layout_width="44dp"
        android:layout_height="44dp"
        android:background="@drawable/widget_tile"
        android:gravity="center"
        android:importantForAccessibility="noHideDescendants"
        android:orientation="vertical">

        <TextView
            android:id="@+id/widget_tile_month"
            style="@style/WidgetText.Label"
            android:includeFontPadding="false"
            android:textSize="11dp" />

        <TextView
            android:id="@+id/widget_tile_day"
            style="@style/WidgetText.Heading"
            android:includeFontPadding="false"
            android:textSize="20dp" />
    </LinearLayout>

    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="wrap_content"
        android:layout_marginStart="12dp"
        android:layout_marginEnd="12dp"
        android:layout_weight="1"
        android:orientation="vertical">

        <TextView
            android:id="@+id/widget_title"
            style="@style/WidgetText.BodyStrong" />

        <TextView
            android:id="@+id/widget_detail"
            style="@style/WidgetText.Caption" />
    </LinearLayout>

    <TextView
        android:id="@+id/widget_label"
        style="@style/WidgetText.Heading" />
</LinearLayout>
