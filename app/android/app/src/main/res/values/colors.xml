<resources>
    <!-- These repeat the values in src/theme.ts. -->
    <color name="background">#1A1A1A</color>
    <color name="accent">#81B0FF</color>
    <color name="on_accent">#14213A</color>
</resources>
