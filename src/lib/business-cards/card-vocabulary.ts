/** Words that classify the phrases of a card, in the form that `splitWords` returns. */

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

export const JOB_TITLE_WORDS = createWordSet(`
  accountant adjuster administrator advisor adviser agent analyst architect artist assistant
  associate attorney author broker ceo cfo chef conseiller conseillere consultant coo coordinator
  cto dentist designer developer directeur director directora directrice electrician engineer
  estimator executive foreman founder gerant gerante gerente geschaftsfuhrer host hosts inhaber
  inspector installer instructor lead manager mechanic mecanico mgr officer operator operators owner
  owners partner pharmacist photographer planner president principal propietaria propietario
  proprietaire proprietor ranger realtor rep representative secretary specialist superintendent
  supervisor technician technicien treasurer veterinarian vp welder writer
`);

export const LEGAL_FORM_WORDS = createWordSet(`
  co company corp corporation gmbh inc incorporated llc llp ltd ltee pllc pty
`);

export const BUSINESS_WORDS = createWordSet(`
  adventures agency animal appliance associates association auto automotive awning awnings bakery
  bank barbecue battery bbq bistro boats body brewery brewing brothers cabins cafe camp camper
  campers campground camping care center centre charters chassis clinic club coach coaches coffee
  collision construction consulting creations dental department design designs detail detailing
  diesel diner electric electrical electronics energy engineering enterprises excursions expeditions
  fabrication farm farms financial gallery garage generator generators glass grill group guides
  hardware hitch hospital industries inn inspection inspections insurance interiors kitchen law
  lodge marina marine market media motorhomes motors museum mutual office outfitters park partners
  parts pharmacy photography plumbing pottery power propane properties ranch realty recovery rental
  rentals repair repairs resort restaurant restaurante roofing rv rvs sales salon service services
  shop solar solutions sons storage store studio supply systems taller tech technologies tire tires
  tours towing trailer trailers transport travel truck upholstery veterinary vineyard vineyards wash
  welding winery wireless woodworks works
`);

/** With business words, these describe a trade and name no one. */
export const DESCRIPTIVE_WORDS = createWordSet(`
  24 and certified complete custom emergency full general heavy hour installation maintenance mobile
  of professional quality roadside site state the
`);

export const SLOGAN_WORDS = createWordSet(`
  appointment ask call every find follow insured licensed open our serving since specializing us
  visit we welcome you your
`);

export const PERSONAL_CARD_WORDS = createWordSet(`
  escapees fmca fulltime fulltimers fulltiming nomads retired rvers rving skp snowbirds timers timing
  traveling travelling
`);

export const NON_NAME_WORDS = new Set([
  ...SLOGAN_WORDS,
  ...PERSONAL_CARD_WORDS,
  ...createWordSet(`
    avenue cell certified county direct email fax for highway in mobile of on phone road street tel
    the to web website with
  `),
]);
