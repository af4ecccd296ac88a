/** The words of US street names, each followed by its short spellings. */

const spellings = (table) =>
  new Map(
    table.split(',').flatMap((entry) => {
      const words = entry.trim().toUpperCase().split(/\s+/);

      return words.map((word) => [word, words[0]]);
    }),
  );

export const DIRECTIONS = spellings(`
  north n no, south s so, east e, west w,
  northeast ne, northwest nw, southeast se, southwest sw
`);

/** Kinds of street that are seldom any other part of a name. */
export const STREET_KINDS = spellings(`
  alley aly, avenue ave av avn, boulevard blvd boul blv, bypass byp,
  causeway cswy, circle cir circ crcl, court ct crt, drive dr drv,
  expressway expy expwy, extension ext extn, freeway fwy, highway hwy hiway,
  lane ln, parkway pkwy pky pkway, place pl, road rd, street st str,
  terrace ter terr, trail trl tr, turnpike tpke, way wy
`);

/** Kinds that also occur inside the names of streets and towns. */
export const LANDSCAPE_KINDS = spellings(`
  bend bnd, bluff blf, branch br, bridge brg, brook brk, canyon cyn,
  center ctr centre, chase, cliff clf, close, common cmn, commons cmns,
  corner cor, corners cors, cove cv, creek crk, crescent cres, crest crst,
  crossing xing, estate est, estates ests, falls fls, ferry fry, field fld,
  fields flds, forest frst, fork frk, garden gdn, gardens gdns, gateway gtwy,
  glen gln, green grn, grove grv, harbor hbr, haven hvn, heights hts hgts,
  hill hl, hills hls, hollow holw, island is, junction jct, knoll knl,
  lake lk, landing lndg, loop lp, manor mnr, meadow mdw, meadows mdws, mews,
  mill ml, mountain mtn, orchard orch, oval, overlook ovlk, park pk, pass,
  path, pike, pines pnes, plaza plz, point pt pointe, ranch rnch, ridge rdg,
  river riv, row, run, shore shr, shores shrs, spring spg, springs spgs, spur,
  square sq, station sta, summit smt, trace trce, valley vly, view vw,
  village vlg, vista vis, walk
`);

const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth
  tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth
  eighteenth nineteenth twentieth`
  .toUpperCase()
  .split(/\s+/)
  .map((word, index) => [word, String(index + 1)]);

export const FULL_WORDS = new Map([
  ...DIRECTIONS,
  ...STREET_KINDS,
  ...LANDSCAPE_KINDS,
  ...ORDINALS,
  ...spellings('county co cnty, fort ft, junior jr, mount mt, route rte rt'),
]);

export const UNIT_KINDS = spellings(`
  apartment apt, building bldg, floor fl flr, lot, room rm, space spc,
  suite ste, trailer trlr, unit
`);
