import { listOf } from '../../categories/phrases';

/** Near the top, but not the shop's name. */
export const NOT_A_NAME = listOf(`
  receipt, invoice, bill, copy, duplicate, reprint, order, ticket, check, table, server, cashier,
  guest, guests, dine in, take out, takeaway, to go, walk in, purchase, sale, refund, report, thank,
  thanks, survey, feedback, tel, phone, fax, www, http, date, quittung, rechnung, kassenbon, beleg,
  kundenbeleg, facture, vente, factura, recibo, scontrino, documento, kassabon, kvitto, paragon,
  uctenka, racun, resit, struk, nota, 收据, 小票, 结账单`);

/** Comes before the shop's name, on its row or the one above. */
export const GREETING =
  /^\W*(wel ?come( to)?|(herzlich )?willkommen( bei| im)?|bienvenue( chez)?|bienvenidos?( a)?|欢迎光临)/i;

/** Heads the columns of a list of items. */
export const COLUMNS = listOf(`
  qty, quantity, price, description, item, amount, menge, preis, artikel, qte, prix, cantidad,
  precio, cijena, cena, harga, 数量, 单价`);

/** The title of a slip for money given back. */
export const REFUND = listOf(`
  refund, refunded, return, credit note, credit memo, gutschrift, erstattung, retoure,
  remboursement, avoir, devolucion, reembolso, rimborso, reso, terugbetaling, zwrot, 退款, 退货`);

/** Beside a word for refund, these make it the shop's policy, or a ticket there and back. */
export const POLICY = listOf(`
  no, not, non, policy, within, days, for, or, if, only, keep, exchange, value, by, please, soon,
  day, adult, child, peak, trip, fare, kein, keine, pas, ni, sin, tidak`);

/** The title of a till's report of the day's takings. */
export const DAY_REPORT = listOf(`
  z report, x report, z read, z reading, x reading, daily z, end of day, daily report, daily sales,
  sales report, sales summary, closing report, close out report, shift report, z bon, z bericht,
  tagesabschluss, tagesbericht, kassenabschluss, ticket z, rapport z, cloture de caisse,
  cierre de caja, informe z, corte de caja, fecho de caixa, chiusura giornaliera, dagafsluiting,
  z rapport, dagsrapport, raport dobowy, denni uzaverka, laporan penjualan, laporan harian, 日结`);

/** A filling station names its fuel by a grade or a code, but prints one of these too. */
export const FUEL = listOf(`
  pump, price gal, fuel sale, fuel total, unlead, gasoline, diesel, petrol, saulennr, zapfsaule,
  benzin, pompe, gazole, sans plomb, gasoleo, gasolina, surtidor, dizel, pertalite, 汽油, 柴油`);
