<resources>
    <string name="app_name">开张收银</string>
</resources>
