<resources>
    <style name="WidgetRow" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">0dp</item>
        <item name="android:layout_weight">1</item>
        <item name="android:background">@drawable/widget_row_background</item>
        <item name="android:baselineAligned">false</item>
        <item name="android:gravity">center_vertical</item>
    </style>

    <!-- A launcher does not load an app's font files, so widgets use the system font. -->
    <style name="WidgetText" parent="">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:ellipsize">end</item>
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/widget_text_primary</item>
    </style>

    <style name="WidgetText.Heading">
        <item name="android:fontFamily">sans-serif</item>
        <item name="android:textSize">20sp</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetText.BodyStrong">
        <item name="android:textSize">15sp</item>
    </style>

    <style name="WidgetText.CaptionStrong">
        <item name="android:textColor">@color/accent</item>
        <item name="android:textSize">13sp</item>
    </style>

    <style name="WidgetText.Caption">
        <item name="android:fontFamily">sans-serif</item>
        <item name="android:textColor">@color/widget_text_secondary</item>
        <item name="android:textSize">13sp</item>
    </style>

    <style name="WidgetText.Label">
        <item name="android:letterSpacing">0.05</item>
        <item name="android:textAllCaps">true</item>
        <item name="android:textColor">@color/accent</item>
        <item name="android:textSize">12sp</item>
    </style>
</resources>
