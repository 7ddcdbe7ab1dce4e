# Field Document Capture server.
# A running server takes up a saved change within seconds; only host and port need a restart.
# After a mistake it keeps its last good settings. The "check" command tries this file and the lists.
# Paths are relative to this file's folder.

# Shown on the phone's sign-in screen.
serverName: Field Capture

# How many users may hold a license.
seats: 250

# How long a sign-in lasts.
sessionDays: 30

# Pages go up before their document. Those that no document claims are deleted after this time,
# and a user may have this many waiting.
unclaimedPageDays: 7
unclaimedPagesPerUser: 500

# Pages are kept for good. With this, those of delivered documents are removed so many days after
# they arrived, and then exist only where they were delivered.
# keepPagesDays: 365

# The sheets of the PDFs: letter or a4.
paperSize: letter

# 127.0.0.1 serves this machine only. For phones, use 0.0.0.0 and run "cert --host NAME".
host: 127.0.0.1
port: 8443

# Behind a reverse proxy, list its address, so that sign-in limits see each phone's own.
trustedProxies: []

# The company's certificate, with its chain, in place of the generated one.
# tls:
#   certificate: /etc/ssl/company/fullchain.pem
#   key: /etc/ssl/company/private.key

# Each document is delivered to its queue as a PDF and an index file: json, xml, csv or none.
# Without a folder, a queue delivers to queues/<its name>. A folder that you name must exist.
queues:
  job-photos:
    index: json
  receipts:
    index: json
    # fileName: '{jobNumber}/{date} {merchant} {total} {id}'
  receiver-tickets:
    index: json
  invoices:
    index: json
    # folder: /mnt/dms/import/invoices

    # The files of "Export new". Without columns of your own, they have those of any other export.
    # batches:
    #   dateFormat: MM/DD/YYYY
    #   columns:
    #     - { heading: Date, value: '{date}' }
    #     - { heading: Payee, value: '{merchant}{vendor.label}' }
    #     - { heading: Amount, value: '{amount}' }
    #     - { heading: Job, value: '{jobNumber}' }
    #     - { heading: Memo, value: '{invoiceNumber} {id}' }

    # Pick lists. Save a CSV export from your accounting system or Excel over these files.
    # Columns are found by their headings, such as "Job Number" and "Job Name". To choose them
    # yourself, give each one's heading, or its number if the file has no headings.
lists:
  jobs:
    file: lists/jobs.csv
    # value: Job Number
    # label: Job Name
  vendors:
    file: lists/vendors.csv

# The four kinds of document; leave one out to turn it off. "id" is the type's name in the index.
# A field's type is text, date, money, number or last4. It may have a maxLength, and a list if text.
# "listOnly: true" allows only the list's values, "choices: [Fuel, Tools]" only those, and
# "labels: { es: Partida }" translates a label.
documentTypes:
  job_photo:
    id: job-photo
    queue: job-photos
    fields:
      - {
          key: jobNumber,
          label: Job number,
          type: text,
          required: true,
          list: jobs
        }
      - { key: note, label: Note, type: text, maxLength: 1000 }
  cc_receipt:
    id: card-receipt
    queue: receipts
    fields:
      - { key: date, label: Date, type: date, required: true }
      - {
          key: merchant,
          label: Merchant,
          type: text,
          required: true,
          maxLength: 100
        }
      - { key: total, label: Total, type: money, required: true }
      - { key: tax, label: Tax, type: money }
      - { key: last4, label: Card last 4 digits, type: last4 }
      - {
          key: jobNumber,
          label: Job number,
          type: text,
          required: true,
          list: jobs
        }
  ap_receiver:
    id: receiver-ticket
    queue: receiver-tickets
    fields:
      - { key: vendor, label: Vendor, type: text, required: true, list: vendors }
      - {
          key: poNumber,
          label: PO number,
          type: text,
          required: true,
          maxLength: 50
        }
      - { key: receivedDate, label: Received date, type: date, required: true }
  ap_invoice:
    id: invoice
    queue: invoices
    fields:
      - { key: vendor, label: Vendor, type: text, required: true, list: vendors }
      - {
          key: invoiceNumber,
          label: Invoice number,
          type: text,
          required: true,
          maxLength: 50
        }
      - { key: date, label: Date, type: date, required: true }
      - { key: amount, label: Amount, type: money, required: true }
      - { key: poNumber, label: PO number, type: text, maxLength: 50 }
