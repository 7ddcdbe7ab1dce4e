<?xml version="1.0" encoding="UTF-8"?>
<document>
  <indexVersion>1</indexVersion>
  <file>20270105-49NK1EM8FF.pdf</file>
  <serverDocId>20270105-49NK1EM8FF</serverDocId>
  <clientRequestId>00000000-0000-4000-8000-00000000000a</clientRequestId>
  <kind>ap_invoice</kind>
  <serverTypeId>invoice</serverTypeId>
  <routeQueueId>invoices</routeQueueId>
  <userId>b58c348a-bb30-4d15-a94a-197ab1199392</userId>
  <username>driver1</username>
  <displayName>Driver 1</displayName>
  <capturedAt>2027-01-05T09:00:00.000Z</capturedAt>
  <receivedAt>2027-01-05T09:30:00.000Z</receivedAt>
  <pageCount>2</pageCount>
  <corrects/>
  <suggestedKeys>
    <key>amount</key>
  </suggestedKeys>
  <fieldValues>
    <vendor>Depot</vendor>
    <invoiceNumber>007</invoiceNumber>
    <date>2027-01-05</date>
    <amount>42.50</amount>
  </fieldValues>
</document>
