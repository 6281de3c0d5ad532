<resources>
    <color name="accent">#6FD0D3</color>
</resources>
