import { invoice, type TradePaper } from './tradePapers';

/** Invented invoices as offices, consultants and invoicing programs write them. */
export const SERVICE_INVOICES = {
  'a return among the charges of an ordinary invoice': invoice(
    `
Tarn Valley Waterworks                  INVOICE
7 Weir Rd                               Invoice No:   51220
Lima, OH 45801                          Invoice Date: Dec 30, 2026

Bill To:
Northgate Contracting LLC
                              Subtotal            800.00
                              Return credit       -50.00
                              Sales Tax            45.00
                              Total               795.00`,
    ['Tarn Valley Waterworks', '51220', '12-30', '795.00'],
  ),
  'a credit memo with a transaction number above its invoice': invoice(
    `
Ostler Safety Products                  Credit Memo
8 Vest Rd, Kent, OH 44240

Transaction #       Date
25118               12/15/2026

Invoice #           Amount
448120              ($180.00)`,
    ['Ostler Safety Products', '25118', '12-15', '180.00'],
    true,
  ),
  'a typed letter whose total has no label': invoice(
    `
              HALVERSON, PRUITT & OAKES
                  ATTORNEYS AT LAW
                  1200 Main Street
                 Dayton, Ohio 45402

                              Dayton, December 14, 2026

Mr. Arthur Stevens
Northgate Contracting LLC
15 Mason St

Statement No. 88412
Professional services                  $12,450.00
Disbursements                              318.42
                                       $12,768.42`,
    ['HALVERSON, PRUITT & OAKES', '88412', '12-14', '12768.42'],
  ),
  'a consultant who bills whole dollars': invoice(
    `
November 3, 2026

Northgate Contracting LLC
15 Mason St
Toledo, OH 43605

Consulting, 4 days                      $3,200
Travel                                    $415
                         TOTAL          $3,615

Check to be made payable to: Robert Aldane`,
    ['Robert Aldane', undefined, '11-03', '3615.00'],
  ),
  'a name that only the footer and its mail address give': invoice(
    `
Invoice No. 15118
Client                        Date:            12/02/2026
Northgate Contracting LLC     Your reference:  DW-4410

Hosting                                         36.00
                              Total             36.00




Lumen and Lark                E-mail: info@lumenandlark.io
6 Pier St
Erie, PA 16501`,
    ['Lumen and Lark', '15118', '12-02', '36.00'],
  ),
  'a logo that was not read, above the only address': invoice(
    `
INVOICE

Northgate Contracting LLC               Invoice #    1042
15 Mason St                             Date         12/12/2026
Toledo, OH 43605
                                        Total        $2,400.00`,
    [undefined, '1042', '12-12', '2400.00'],
  ),
  'a remit-to line that runs into the next column, and a commission': invoice(
    `
REMIT TO Norland Broadcast Advertiser    Cole for Senate        Invoice    730118
         PO Box 2062                                            Inv Date   11/8/2026
         Dallas, TX 75320

Spots                                    120.00
                  Gross                  120.00
                  Agency commission       18.00
                  Net                    102.00`,
    ['Norland Broadcast', '730118', '11-08', '102.00'],
  ),
  'a memo from one of the staff, with headings in two lines': invoice(
    `
MERRIWEATHER ASSOCIATES
1020 Court St
Akron, OH 44301

TO:      Dana Whitlock
FROM:    Jane Ellery

Invoice      Invoice       Customer      Due
No.          Date          Order No.     Date
26-0812      12/04/2026    312-A         01/03/2027

TOTAL FEES AND EXPENSES                 $5,212.80`,
    ['MERRIWEATHER ASSOCIATES', '26-0812', '12-04', '5212.80', '312-A'],
  ),
} satisfies Record<string, TradePaper>;
