<?xml version="1.0" encoding="utf-8"?>
<!--
  From Android 12, allowBackup="false" does not stop device transfer. The device token, the
  encrypted session token and queued writes are valid only on the phone that created them.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
