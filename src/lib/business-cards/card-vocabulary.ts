/** Words that classify the phrases of a card, in the form that `splitWords` returns. */

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

export const JOB_TITLE_WORDS = createWordSet(`
  accountant adjuster administrator adviser advisor agent analyst appraiser architect artist
  assistant associate attorney author bookkeeper broker carpenter ceo cfo chairman chaplain chef
  chiropractor clerk concierge conseiller conseillere consultant contractor coo coordinator counsel
  cto dentist designer developer directeur director directora directrice dispatcher electrician
  engineer estimator executive foreman founder gerant gerante gerente geschaftsfuhrer groomer guide
  handyman harbormaster host hosts inhaber inspector installer instructor lead locksmith manager
  mecanico mechanic mgr notary nurse officer operator operators owner owners paralegal partner
  pastor pharmacist photographer physician planner plumber president principal producer propietaria
  propietario proprietaire proprietor ranger realtor rep representative salesman secretary
  specialist stylist superintendent supervisor technician technicien therapist trainer treasurer
  veterinarian vp weighmaster welder writer
`);

export const LEGAL_FORM_WORDS = createWordSet(`
  co company corp corporation gmbh inc incorporated llc llp ltd ltee pllc pty
`);

export const BUSINESS_WORDS = createWordSet(`
  adventures agency alignment animal appliance associates association auto automotive awning awnings
  bakery bank barbecue battery bbq bistro boats body brake brakes brewery brewing brothers bureau
  cabinetry cabins cafe camp camper campers campground camping canvas care casino center centre
  charters chassis clinic club coach coaches coffee collision construction consulting creations
  daughters dealership dental department design designs detail detailing diesel diner electric
  electrical electronics energy engineering enterprises equipment excursions expeditions express
  fabrication farm farms financial fuel gallery garage generator generators glass grill grooming
  group guides hardware heating hitch hospital hotel industries inn inspection inspections insurance
  interiors kennel kitchen koa law llantera lodge lube machine management manufacturing marina
  marine market media motel motorhomes motors motorsports museum mutual office outdoor outdoors
  outfitters paint park partners parts pet pharmacy photography plumbing pottery power products
  propane properties pumping ranch realty recovery refrigeration renovations rental rentals repair
  repairs resort restaurant restaurante roofing rv rvs sales salon satellite scale septic service
  services shop solar solutions sons storage store studio supply suspension systems taller tech
  technologies tire tires tours towing trailer trailers transmission transport travel truck union
  upholstery veterinary vineyard vineyards wash welding windshield winery wireless woodworks works
`);

/** With business words, these describe a trade and name no one. */
export const DESCRIPTIVE_WORDS = createWordSet(`
  24 air and certified complete custom dog emergency full gas general heavy hour installation
  maintenance mobile new of professional quality roadside site state the used
`);

export const SLOGAN_WORDS = createWordSet(`
  appointment ask call daily estimates every find follow insured licensed our serving since
  specializing us visit we welcome year you your
`);

export const PERSONAL_CARD_WORDS = createWordSet(`
  escapees fmca fulltime fulltimers fulltiming nomads retired rvers rving skp snowbirds timers timing
  traveling travelling
`);

/** `Rose Valley` is a place, although it starts with a given name. Common surnames are not here. */
export const PLACE_WORDS = createWordSet(`
  acres bay beach canyon city cove creek falls harbor heights hills island meadows mesa mountain
  oaks pines ridge river springs valley
`);

export const NON_NAME_WORDS = new Set([
  ...SLOGAN_WORDS,
  ...PERSONAL_CARD_WORDS,
  ...createWordSet(`
    avenue cell certified county direct email fax for highway in mobile of on phone road street tel
    the to web website with
  `),
]);
