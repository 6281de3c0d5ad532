<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/widget_row"
    style="@style/WidgetRow">

    <FrameLayout
        android:layout_width="wrap_content"
        android:layout_height="wrap_content">

        <!-- Holds the labels of all rows, one per line. The widest sets the column's width. -->
        <TextView
            android:id="@+id/widget_column_labels"
            style="@style/WidgetText.CaptionStrong"
            android:layout_height="0dp"
            android:maxLines="3"
            android:visibility="invisible" />

        <TextView
            android:id="@+id/widget_label"
            style="@style/WidgetText.CaptionStrong" />
    </FrameLayout>

    <TextView
        android:id="@+id/widget_title"
        style="@style/WidgetText.BodyStrong"
        android:layout_width="0dp"
        android:layout_marginStart="12dp"
        android:layout_marginEnd="12dp"
        android:layout_weight="1" />

    <TextView
        android:id="@+id/widget_detail"
        style="@style/WidgetText.Caption"
        android:maxWidth="104dp" />
</LinearLayout>
