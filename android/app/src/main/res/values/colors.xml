<!-- These values repeat the tokens of the same name in src/theme. -->
<resources>
    <color name="primary">#C8440B</color>
    <color name="background">#F6F7FA</color>
</resources>
