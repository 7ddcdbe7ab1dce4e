import type { Suggestions } from '../../src/common/reading';

export interface TradePaper {
  /** Monospaced print. A line of `=` alone starts the next page. */
  print: string;
  kind?: 'ap_receiver';
  expected: Suggestions;
  credit?: true;
}

export const invoice = (
  print: string,
  [vendor, invoiceNumber, day, amount, poNumber]: (string | undefined)[],
  credit?: true,
): TradePaper => ({
  print,
  expected: { vendor, invoiceNumber, date: day && `2026-${day}`, amount, poNumber },
  credit,
});
const ticket = (print: string, vendor: string | undefined, poNumber?: string): TradePaper => ({
  print,
  kind: 'ap_receiver',
  expected: { vendor, poNumber, receivedDate: '2027-01-05' },
});

/** Invented invoices and tickets from invented businesses, in US trade layouts. */
export const TRADE_PAPERS = {
  'a wholesaler whose lockbox stands beside its name': invoice(
    `
Brindle Electric Supply                   INVOICE NUMBER    TOTAL DUE    CUSTOMER    PAGE
400 Relay Rd                              7731904-1         $1,204.18    55102       1 of 1
Toledo, OH 43604
Please call 419-555-0131                  PLEASE REMIT PAYMENT TO:
                                          BES LOCKBOX 4410
                                          PO BOX 802817
NORTHGATE CONTRACTING LLC                 CHICAGO, IL 60680
15 Mason St
Toledo, OH 43605

SHIP WHSE.    TAX CODE    CUSTOMER ORDER NUMBER    SALESMAN    JOB NAME    INVOICE DATE    BATCH
120           OH48        4471-B                   TRW         LIBRARY     12/09/26        10442

ORDERED    SHIPPED    DESCRIPTION               UNIT PRICE      AMOUNT
10         10         12/2 MC CABLE 250FT          112.540     1125.40
                                          INVOICE SUB-TOTAL    1125.40
                                          TAX                    78.78
LEAD LAW WARNING                          TOTAL DUE          $1,204.18`,
    ['Brindle Electric Supply', '7731904-1', '12-09', '1204.18', '4471-B'],
  ),
  'a hauler that adds the previous balance': invoice(
    `
Kettle Run Disposal                         Account Number     3-0692-44817
88 Transfer Way                             Invoice Number     0692-0017745
Canton OH 44702                             Invoice Date       December 15, 2026
Customer Service (330) 555-0177             Previous Balance          $912.40
                                            Payments/Adjustments     -$400.00
NORTHGATE CONTRACTING LLC                   Current Invoice Charges   $688.15
15 MASON ST
TOLEDO OH 43605                             Total Amount Due     Payment Due Date
                                            $1,200.55            January 4, 2027

Description             Reference     Quantity      Amount
30 yd roll-off 12/02    PO 88-104     1             $640.00
Fuel recovery fee                                    $48.15`,
    ['Kettle Run Disposal', '0692-0017745', '12-15', '688.15', '88-104'],
  ),
  'a previous balance among the totals': invoice(
    `
Osprey Portable Toilets                                  INVOICE
PO Box 19, Lima OH 45801
                                              Date       Invoice No.
Bill To:                                      12/1/2026  A-55120
Northgate Contracting LLC

Service 11/03/2026 - 11/30/2026                           260.00
                                      Subtotal            260.00
                                      Tax                  18.85
                                      Total               278.85
                                      Balance forward     278.10
                                      Amount due          556.95`,
    ['Osprey Portable Toilets', 'A-55120', '12-01', '278.85'],
  ),
  'retainage taken from the invoice total': invoice(
    `
                      Larkspur Masonry, Inc.
                      9 Trowel Ct, Xenia, OH 45385
To:  Northgate Contracting LLC               Invoice #:      26114-3
     15 Mason St                             Date:           11/30/26
     Toledo, OH 43605                        Contract #:     26114
                                             Customer P.O.:  SC-0412
Contract amount                                       120,000.00
Completed to date                                      64,000.00
Previously billed                                      40,000.00

                              Invoice Total            24,000.00
                              Less Retention 10%       (2,400.00)
                              Amount Due              $21,600.00`,
    ['Larkspur Masonry, Inc.', '26114-3', '11-30', '21600.00', 'SC-0412'],
  ),
  'totals side by side, with a discount for early payment': invoice(
    `
TAMARACK STEEL CO                                    Invoice
1 Mill Race Dr                           Number:     IV204418
Niles, OH 44446                          Date:       08-Dec-2026
                                         Order:      SO118273
Sold To:                  Ship To:
Northgate Contracting     Library Annex

Cust PO#     Ship Via      Terms           Ship Date
77120        Our truck     1/2% 10 N30     07-Dec-2026

Material      Freight      Tax         Total         Discount      Net If Paid By 12/18
8,400.00      150.00       609.00      9,159.00      42.00         9,117.00`,
    ['TAMARACK STEEL CO', 'IV204418', '12-08', '9159.00', '77120'],
  ),
  'a deposit already paid': invoice(
    `
INVOICE                                        Fernhill Glass & Mirror
                                               52 Pane Ave
                                               Dayton, Ohio 45402
BILL TO                                        (937) 555-0110
Northgate Contracting LLC
Dana Whitlock                      Invoice Number:  318
                                  P.O./S.O. Number:  5520
                                      Invoice Date:  November 20, 2026
                                       Payment Due:  December 20, 2026
                                  Amount Due (USD):  $2,500.00
Items                    Quantity     Price          Amount
Storefront               1            $4,000.00      $4,000.00
                                            Total:   $4,000.00
           Payment on November 2, 2026 by check:     $1,500.00
                                 Amount Due (USD):   $2,500.00`,
    ['Fernhill Glass & Mirror', '318', '11-20', '2500.00', '5520'],
  ),
  'an invoice that is paid in full': invoice(
    `
Wrenfield Surveying LLC                       INVOICE
7 Transit Ln
Bexley, OH 43209

Bill to                       Invoice details
Northgate Contracting         Invoice no.: 2044
                              Terms: Net 30
                              Invoice date: 12/02/2026
                              Due date: 01/01/2027
Staking                                        $950.00
                              Total            $950.00
                              Payment         -$950.00
                              Balance due        $0.00`,
    ['Wrenfield Surveying LLC', '2044', '12-02', '950.00'],
  ),
  'a credit memo that names the first invoice': invoice(
    `
Dunmore Roofing Supply                               CREDIT MEMO
310 Slate St
Akron, OH 44301                       Credit No.      Date         Orig. Invoice No.
                                      90017           12/14/2026   448120
Sold To
Northgate Contracting LLC             P.O. Number     Invoice Date
                                      2210-7          11/02/2026
Returned shingles                                     410.00-
Restocking fee                                         41.00
                                      Subtotal        369.00-
                                      Sales Tax        24.91-
                                      Total           393.91-`,
    ['Dunmore Roofing Supply', '90017', '12-14', '393.91', '2210-7'],
    true,
  ),
  'headings set in two lines, and the total on the last page': invoice(
    `
Halyard Fastener Company                         Invoice      Invoice       Due
PO Box 1286                                      Number       Date          Date
Winona, MN 55987                                 OHT118820    12/10/2026    01/09/2027

Sold To                           Customer       Customer      Sales
Northgate Contracting LLC         Number         P.O.          Order
                                  OH4417         J-2291        5512076
Qty     Description                       Price        Total
100     Wedge anchor                       1.20       120.00
                                     Page total       120.00
=
Halyard Fastener Company                         Page 2
50      Hex bolt                           0.80        40.00
                                     Subtotal         160.00
                                     Shipping           0.00
                                     OH State Tax       9.20
                                     County Tax         2.40
                                     Total            171.60`,
    ['Halyard Fastener Company', 'OHT118820', '12-10', '171.60', 'J-2291'],
  ),
  'a first page whose total is still to come': invoice(
    `
Halyard Fastener Company                  Invoice No. 118821
12 Rivet Rd, Winona, MN 55987             Date 12/10/2026
Qty     Description                       Price        Total
100     Wedge anchor                       1.20       120.00
                                          Total    Continued`,
    ['Halyard Fastener Company', '118821', '12-10'],
  ),
  'a letter, with its references in sentences': invoice(
    `
Ashgrove Testing Laboratories
210 Core Dr | Columbus, OH 43215 | 614.555.0109

December 7, 2026

Northgate Contracting LLC
Attn: Accounts Payable
15 Mason St

Re: Invoice 26-1187, your PO 4410-22, project 26.0551
Professional services through November 28, 2026
Concrete cylinders                               480.00
Technician                                     1,120.00
                     Total this Invoice       $1,600.00
Outstanding Invoices
Number        Date           Balance
26-1102       11/5/2026      750.00
              Total          750.00
                     Total Now Due            $2,350.00`,
    ['Ashgrove Testing Laboratories', '26-1187', '12-07', '1600.00', '4410-22'],
  ),
  'a carrier paid through a lender': invoice(
    `
Redfern Hauling LLC                             Invoice # 7719
4 Gravel Pit Rd                                 Date: 12/18/26
Findlay OH 45840                                Load #: 55120
                                                PO #: N/A
Customer: Northgate Contracting LLC
                                                TOTAL: $1,875.00
This account has been assigned. Make checks payable to:
Summit Capital Funding Inc
PO Box 610028, Dallas TX 75261`,
    ['Redfern Hauling LLC', '7719', '12-18', '1875.00'],
  ),
  'a paint store whose PO is the name of the job': invoice(
    `
THE MERIDEW PAINT CO.                                  CHARGE
1180 N HIGH ST                                         INVOICE
COLUMBUS OH 43201                                      No. 4417-2

ACCOUNT: 6712-0048-3                    JOB 01 NORTHGATE
                                        PAGE 1 OF 1
NORTHGATE CONTRACTING                   PO: LIBRARY ANNEX
15 MASON ST                             ORDER: OE0221947A
TOLEDO OH 43605                         DATE: 12/03/2026
                                        TIME: 07:41 AM
SALES NUMBER    SIZE     DESCRIPTION       QTY    PRICE      VALUE
6501-87271      5 GAL    EGGSHELL          10     31.50      315.00
                              SUBTOTAL BEFORE TAX            315.00
                              7.500% SALES TAX                23.63
                              CHARGE                        $338.63`,
    ['THE MERIDEW PAINT CO.', '4417-2', '12-03', '338.63', 'LIBRARY ANNEX'],
  ),
  'a seller and a buyer side by side': invoice(
    `
Invoice
Invoice number    8F2A41C7-0012
Date of issue     December 1, 2026
Date due          December 31, 2026

Plumbline Layout                  Bill to
600 Grid St                       Northgate Contracting LLC
Austin, Texas 78701               15 Mason St
billing@plumbline.com             Toledo, Ohio 43605

$499.00 USD due December 31, 2026
                                  Subtotal         $499.00
                                  Total            $499.00
                                  Amount due       $499.00 USD`,
    ['Plumbline Layout', '8F2A41C7-0012', '12-01', '499.00'],
  ),
  'a number and its date under one label': invoice(
    `
Vantor Anchors Inc.                           Invoice
5400 Drill Pkwy
Tulsa, OK 74146                       Invoice No./Date     4620118834 / 12/11/2026
                                      Order No./Date       31877120 / 12/08/2026
Northgate Contracting LLC             PO No./Date          NG-7714 / 12/07/2026
15 Mason St                           Delivery No./Date    80144172 / 12/09/2026
                                      Items total                 1,310.00
                                      Tax                            94.98
                                      Final amount                1,404.98`,
    ['Vantor Anchors Inc.', '4620118834', '12-11', '1404.98', 'NG-7714'],
  ),
  'tickets listed with their own dates and totals': invoice(
    `
Stonecrop Aggregates                      Customer No:    20114
PO Box 77                                 Invoice No:     611204
Marion, OH 43301                          Inv Date:       12/12/26
                                          Customer PO:    26-118
Northgate Contracting LLC                 Customer Job:   Annex
Date        Ticket#      Qty       Price      Matl Total    Tax       Total
12/08/26    4410871      21.50     18.00      387.00        28.06     415.06
12/09/26    4410902      20.00     18.00      360.00        26.10     386.10
Total : Product 57       41.50                747.00        54.16     801.16
Total Invoice:           41.50                747.00        54.16     801.16`,
    ['Stonecrop Aggregates', '611204', '12-12', '801.16', '26-118'],
  ),
  'an amount that grows after the due date': invoice(
    `
Northgate Contracting LLC
15 Mason St
Toledo, OH 43605

Invoice 55018            Dated 12/04/2026          Job 2611
Temporary fence                                  1,000.00
                 Total                           1,000.00
                 Total if paid by 12/14/2026       980.00
                 Total if paid after 01/03/2027  1,015.00
Make all checks payable to Ironbark Fence Co.
Thank you for choosing Ironbark Fence Co.`,
    ['Ironbark Fence Co.', '55018', '12-04', '1000.00'],
  ),
  'a scale ticket with a hauler': ticket(
    `
Cinderford Asphalt
Plant 12 - Maumee
419-555-0166
Ticket No: 1204471          12/09/2026  6:52 AM
Customer:   20114  Northgate Contracting LLC
Order:      7741   Library Annex
P.O.:       26-131
Hauler:     Redfern Hauling LLC
Gross   71,200`,
    'Cinderford Asphalt',
    '26-131',
  ),
  'a packing slip with no PO beside other numbers': ticket(
    `
PACKING SLIP                                Mossgiel Tool & Supply
                                            PO Box 4410
Ship To:                                    Erie, PA 16512
Northgate Contracting LLC
Order No.      Customer PO      Customer No.      Ship Via
5512044                         20114             UPS
Item           Description                        Qty
PO-2210        Post driver                        1`,
    'Mossgiel Tool & Supply',
  ),
  'a bill of lading under the name of its carrier': ticket(
    `
Blue Heron Freight Lines                     DELIVERY RECEIPT
800 Dock St, Gary IN 46402                   PRO 771-204418
Consignee                          Shipper
Northgate Contracting LLC          Alderney Truss Company
15 Mason St                        3 Gusset Rd
Toledo OH 43605                    Goshen IN 46526
BOL# 448120       PO# 26-140       Pieces 14`,
    'Alderney Truss Company',
    '26-140',
  ),
  'a ticket with one line of references': ticket(
    `
Yarrow Landscape Materials · 90 Mulch Rd, Delta OH 43515 · 419-555-0101
Delivery ticket 30418 · Order 7714 · PO 26-152 · Truck 6
Deliver to: Northgate Contracting LLC, Library Annex`,
    'Yarrow Landscape Materials',
    '26-152',
  ),
  'a will-call slip with a PO and release': ticket(
    `
WILL CALL PICK TICKET
Gannet Pipe & Supply, Inc.                   Ticket #     P.O. / Release     Written By
61 Flange Ave                                T-88120      26-160             MK
Toledo, OH 43607
Customer Name                 Job Name
Northgate Contracting LLC     Library Annex`,
    'Gannet Pipe & Supply, Inc.',
    '26-160',
  ),
  'a pay application addressed to the contractor': invoice(
    `
APPLICATION AND CERTIFICATE FOR PAYMENT
TO CONTRACTOR:                 PROJECT:            APPLICATION NO:  5
Northgate Contracting LLC      Library Annex       INVOICE NO:      8810
15 Mason St                                        PERIOD TO:       11/30/2026
                                                   DATE:            12/02/2026
FROM SUBCONTRACTOR:            VIA ARCHITECT:      CONTRACT DATE:   03/02/2026
Pellucid Mechanical Corp       Orrin Studio LLC
4 Duct Ln

1. ORIGINAL CONTRACT SUM                    $ 410,000.00
4. TOTAL COMPLETED & STORED TO DATE         $ 205,000.00
5. RETAINAGE                                $ 20,500.00
6. TOTAL EARNED LESS RETAINAGE              $ 184,500.00
7. LESS PREVIOUS CERTIFICATES FOR PAYMENT   $ 150,300.00
8. CURRENT PAYMENT DUE                      $ 34,200.00
9. BALANCE TO FINISH                        $ 225,500.00`,
    ['Pellucid Mechanical Corp', '8810', '12-02', '34200.00'],
  ),
  'a stub at the top, with the buyer in the window': invoice(
    `
Corrigan Welding Gases                 INVOICE DATE   PAYER     INVOICE NO.    DUE DATE      PAY THIS AMOUNT
PO Box 734445                          12/07/2026     2214870   9144120871     01/06/2027    $ 312.44
Chicago, IL 60673

SOLD BY  Corrigan Welding Gases
         8 Argon Dr
         Toledo OH 43612
BILL TO  NORTHGATE CONTRACTING LLC
         15 MASON ST

ORDER NO.     SOLD TO NO.    PO / RELEASE     ORDERED BY     SHIP VIA     ORDER DATE
1120448871    2214870        26-177           DANA           CUPU         12/04/2026
                                              Sale subtotal:     291.32
                                              Sales Tax:          21.12
                                              AMOUNT             312.44`,
    ['Corrigan Welding Gases', '9144120871', '12-07', '312.44', '26-177'],
  ),
  'a repair shop with an estimate and totals by part': invoice(
    `
            Tolliver's Truck Repair
         77 Axle Rd - Perrysburg, OH 43551
              (419) 555-0188
Invoice:  W41877                      Date Opened:   12/01/2026
Work Order:  22019                    Date Closed:   12/04/2026
Cust. P.O.:  T-14                     Invoiced:      12/05/2026
Northgate Contracting LLC             Original Estimate:   $900.00
                                      Total Parts:         412.10
                                      Total Labor:         560.00
                                      Shop Supplies:        28.00
                                      Tax:                  72.51
                                      Total:            $1,072.61`,
    ["Tolliver's Truck Repair", 'W41877', '12-05', '1072.61', 'T-14'],
  ),
  'a net amount after a trade discount': invoice(
    `
Sales Invoice                                     Ridgeway Door & Hardware
SI-20418                                          A Division of Ostler Holdings
                                                  19 Hinge St, Kent OH 44240
Customer                  Ship-to
Northgate Contracting     Library Annex
Posting Date     Due Date      Your Order No.     Our Order No.
12/16/26         01/15/27      26-181             SO-7714
                              Total                    2,000.00
                              Less 10% discount          200.00
                              Sales tax                  130.50
                              Net amount               1,930.50`,
    ['Ridgeway Door & Hardware', 'SI-20418', '12-16', '1930.50', '26-181'],
  ),
  'a discount that is offered in the total column': invoice(
    `
Vesper Insulation Products Inc                         INVOICE
2 Batt Ct                                   Inv. No.    Inv. Date    Disc. Date
Lorain, OH 44052                            0088412     12/11/26     12/21/26
Purchase Order Number: 26-190    Job Number: 2611
                              Nontaxable Subtotal            0.00
                              Taxable Subtotal           3,000.00
                              Tax                          195.00
                              Total Invoice              3,195.00
                              Discount Available            60.00
                              Net Due by 12/21/26        3,135.00`,
    ['Vesper Insulation Products Inc', '0088412', '12-11', '3195.00', '26-190'],
  ),
  'a return with a minus and no other sign of a credit': invoice(
    `
Gannet Pipe & Supply, Inc.                     Invoice
61 Flange Ave                         Invoice #       S100418.002
Toledo, OH 43607                      Invoice Date    12/17/2026
Customer PO: 26-160                   Ref Invoice #   S100418.001
                                      Subtotal         -140.00
                                      Tax               -10.15
                                      Amount Due       -150.15`,
    ['Gannet Pipe & Supply, Inc.', 'S100418.002', '12-17', '150.15', '26-160'],
    true,
  ),
  'a summary of the account above the charges': invoice(
    `
Northgate Contracting LLC                       Lantern Site Services
15 Mason St                                     www.lanternsite.com
Toledo, OH 43605                                800-555-0143
Account No. 44120        Bill Date Dec 3, 2026        Invoice ID 77120-1226
Previous Balance     Payments      New Charges      Total Due
$840.00              $0.00         $615.00          $1,455.00`,
    ['Lantern Site Services', '77120-1226', '12-03', '615.00'],
  ),
  'a tradesman with no company name': invoice(
    `
INVOICE #0042
Date: 12/19/2026

From:                           To:
Marek Dolan                     Northgate Contracting LLC
5 Birch Ct                      15 Mason St
Tile work, 32 hours at $55.00                 $1,760.00
TOTAL DUE                                     $1,760.00`,
    ['Marek Dolan', '0042', '12-19', '1760.00'],
  ),
  'a drop shipment from the maker': ticket(
    `
Packing List                      Shipment 80114                Page 1
Sold To:                          Ship To:
Northgate Contracting LLC         Library Annex

Cust. Order #     Our Order #     Date Shipped
26-201            5512871         12/09/26

Thank you for your business
Hartwell Louver Mfg  |  9 Vane Rd, Bryan OH 43506  |  419-555-0122`,
    'Hartwell Louver Mfg',
    '26-201',
  ),
  'a batch ticket with labels and values run together': ticket(
    `
QUARRYSIDE READY-MIX
Dispatch (419) 555-0190
PLANT TICKET NO. TRUCK DATE      CUST NO. P.O. NUMBER JOB NO.
03    4471902    218   12/09/26  20114    26-210      2611
SOLD TO                          DELIVERY ADDRESS
NORTHGATE CONTRACTING LLC        88 ANNEX RD`,
    'QUARRYSIDE READY-MIX',
    '26-210',
  ),
  "a receiving slip on the buyer's own form": ticket(
    `
NORTHGATE CONTRACTING LLC
15 Mason St, Toledo, OH 43605
MATERIAL RECEIVING REPORT
Received From:  Yarrow Landscape Materials       Purchase Order No.:  26-152
Delivered By:   Redfern Hauling LLC              Date:  12/09/26`,
    'Yarrow Landscape Materials',
    '26-152',
  ),
  'a fuel delivery with a blank PO in a list': ticket(
    `
Embry Oil Company
P.O. Box 218
Wauseon, OH 43567
Ticket     88120
PO Number
Tank       2
Gallons    412.6`,
    'Embry Oil Company',
  ),
} satisfies Record<string, TradePaper>;
