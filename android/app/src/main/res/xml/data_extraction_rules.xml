<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12, allowBackup no longer stops a phone-to-phone transfer.
     A transferred lock would arrive without the Keystore key that opens it. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
