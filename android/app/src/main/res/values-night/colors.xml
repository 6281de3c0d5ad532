<resources>
    <color name="accent">#6FD0D3</color>
    <color name="widget_background">#000000</color>
    <color name="widget_surface_raised">#222627</color>
    <color name="widget_text_primary">#F5F7F7</color>
    <color name="widget_text_secondary">#9CA6A7</color>
    <color name="widget_stage_0">#C792FF</color>
    <color name="widget_stage_1">#8EA2FF</color>
    <color name="widget_stage_2">#4FD1C5</color>
    <color name="widget_stage_3">#8BD66B</color>
    <color name="widget_stage_4">#FF9ECB</color>
    <color name="widget_stage_5">#FFAB70</color>
</resources>
