<resources>
    <color name="bootsplash_background">#000000</color>
    <color name="accent">#176C70</color>
    <color name="widget_background">#FFFFFF</color>
    <color name="widget_surface_raised">#E3E8E8</color>
    <color name="widget_text_primary">#0C1112</color>
    <color name="widget_text_secondary">#556162</color>
    <color name="widget_stage_0">#7A35C2</color>
    <color name="widget_stage_1">#3A4FC4</color>
    <color name="widget_stage_2">#0A6F66</color>
    <color name="widget_stage_3">#2F6F16</color>
    <color name="widget_stage_4">#A8266B</color>
    <color name="widget_stage_5">#9C4508</color>
</resources>
