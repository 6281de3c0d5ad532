<resources>
    <string name="app_name">Sidestage</string>
    <string name="updates_channel_name">Updates</string>
    <string name="updates_channel_description">Show changes, new shows and releases from your favorites, and news</string>
</resources>
