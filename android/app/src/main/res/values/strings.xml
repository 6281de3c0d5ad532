<resources>
    <string name="app_name">Sidestage</string>
    <string name="updates_channel_name">Updates</string>
    <string name="updates_channel_description">Show changes, new shows and releases from your favorites, and news</string>

    <string name="widget_outdated">Open Sidestage to refresh</string>
    <string name="widget_today_name">Today’s shows</string>
    <string name="widget_today_description">See who’s playing today, when and where.</string>
    <string name="widget_week_name">This week</string>
    <string name="widget_week_description">See the shows coming up in the next six days.</string>
    <string name="widget_tickets_name">My tickets</string>
    <string name="widget_tickets_description">Keep your next show and your seat at hand.</string>
    <string name="widget_timetable_name">My timetable</string>
    <string name="widget_timetable_description">See your next festival set and its stage.</string>
    <string name="widget_festivals_name">Festival calendar</string>
    <string name="widget_festivals_description">Count down to the next festivals.</string>
</resources>
