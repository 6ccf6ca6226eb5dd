<resources>
    <string name="app_name">Nilas</string>
</resources>
