<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and newer. Only the cloud has the 25 MB limit that keeps photo files out. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="database" path="." />
    <include domain="file" path="unsent" />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="." />
    <include domain="file" path="unsent" />
    <include domain="file" path="photos" />
  </device-transfer>
</data-extraction-rules>
