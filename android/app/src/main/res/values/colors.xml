<resources>
  <color name="splashscreen_background">#0057D9</color>
  <color name="iconBackground">#0057D9</color>
  <color name="colorPrimary">#0057D9</color>
</resources>