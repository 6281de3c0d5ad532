<resources>
    <color name="bootsplash_background">#000000</color>
    <color name="accent">#176C70</color>
</resources>
