import type { BUILT_IN_CATEGORIES } from '@tillnote/core/categories';
import { INGREDIENTS, MERCHANDISE, SERVED } from './goods';
import type { Topic } from './topic';

export const INCOME_TOPICS: Record<(typeof BUILT_IN_CATEGORIES.income)[number], Topic> = {
  Sales: {
    names: 'takings, z report, z reading, x report, end of day, sales report, daily sales',
    things: `${SERVED}, sale, turnover, revenue, till total, online order, walk in, deliveroo, doordash,
      uber eats, just eat, grubhub, swiggy, zomato, menulog`,
    hints: `${INGREDIENTS}, ${MERCHANDISE}, wedding, party, sold, sell, took, taken, made, till, register, order,
      market, stall, fair, festival, counter, shop, store, trade, retail, wholesale, goods, product,
      stock, online, takeaway, payout, collection, customer, table`,
  },
  Services: {
    things: `haircut, hair cut, cut, trim, blow dry, blowdry, blowout, colour, color, highlights,
      balayage, foils, roots, tint, perm, keratin, braids, braiding, cornrows, weave, locs,
      extensions, styling, updo, fade, shave, beard, manicure, pedicure, mani, pedi, nails, gels,
      acrylics, full set, infill, shellac, lashes, lash lift, brows, eyebrows, threading, waxing,
      leg wax, back wax, bikini wax, brow wax, eyebrow wax, facial, massage, spray tan, makeup, make up,
      bridal, mehndi, henna, tattoo, piercing, treatment, therapy, appointment, session,
      consultation, consulting, consultancy, coaching, lesson, class, tuition, tutoring, workshop,
      personal training, alteration, hemming, tailoring, stitching, ironing, grooming, dog walking,
      dog walk, pet sitting, babysitting, childminding, catering, photo shoot, photoshoot, shoot,
      photography, portrait, headshot, editing, proofreading, copywriting, translation, design,
      logo, illustration, freelance, retainer, day rate, project, job, gig, commission, call out,
      callout, installation, fitting, gardening, mowing, lawn, landscaping, valet, detailing`,
    hints: `service, servicing, client, invoice, invoiced, billed, charged, fee, work, labour,
      labor, hour, booking, deposit, repair, repaired, repairing, fix, fixed, fixing, mending,
      replacement, clean, cleaning, wash, laundry, painting, decorating, plumbing, install,
      installing, hair, website, article, writing, training, teaching, fare, ride, delivery, hire`,
  },
  Tips: { names: 'tip, tipped, tip jar, gratuity' },
  Other: {
    names: `grant, interest earned, bank interest, savings interest, rebate, cashback, cash back, compensation, subsidy, dividend,
      tax refund, vat refund, gst refund, tax rebate, insurance payout, insurance claim,
      supplier refund, prize, sublet, royalty, sponsorship`,
    things: `refund, refunded, back, interest, loan, borrowed, reimbursed, donation, rent, insurance`,
    hints: 'tax, bank, insurer, landlord, supplier, wholesaler, hmrc, irs',
  },
};
