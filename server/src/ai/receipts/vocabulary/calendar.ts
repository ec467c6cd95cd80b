import { listOf } from '../../categories/phrases';

/** January first. A till may cut any of these short, down to three letters. */
export const MONTHS = [
  'january, januari, janner, janvier, enero, janeiro, gennaio',
  'february, februari, fevrier, febrero, fevereiro, febbraio',
  'march, marz, mrz, mars, marzo, marco, maart, mrt, maret, mac',
  'april, avril, abril, aprile',
  'may, mai, mayo, maio, maggio, mei, maj',
  'june, juni, juin, junio, junho, giugno',
  'july, juli, juillet, julio, julho, luglio, julai',
  'august, augustus, augusti, aout, agosto, agustus, ogos',
  'september, septembre, septiembre, setembro, settembre',
  'october, oktober, octobre, octubre, outubro, ottobre',
  'november, novembre, noviembre, novembro',
  'december, dezember, decembre, diciembre, dezembro, dicembre, desember, disember',
].map(listOf);

export const DATE_LABEL = listOf(`
  date, dated, datum, fecha, data, dato, tarih, tarikh, tanggal, tgl, ngay, 日期, 时间`);

/** Beside a date that is not the day of the sale. */
export const OTHER_DATE_LABEL = listOf(`
  expire, expiry, expiration, exp, valid, until, before, ends, through, due date, date due, due by,
  payment due, return by, returns, since, deadline, good thru, orig, original, as at, as of, gultig,
  bis, fallig, ablauf, valable, jusqu, echeance, hasta, vence, caduca, scadenza, geldig, byttefrist,
  berlaku, pengukuhan, 有效期`);
