<?xml version="1.0" encoding="utf-8"?>
<!--
  Since Android 12, allowBackup="false" does not stop a transfer to a new phone. The token is in the shared
  preferences, and the paired devices and caches in the database belong to this phone.
-->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
