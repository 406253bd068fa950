function createPlace(label, address, lat, lng) {
  return { label, address, lat, lng };
}

/** A home without `lat` and `lng` needs a map pin. */
export function createHome(address, lat = null, lng = null) {
  return createPlace('', address, lat, lng);
}

export const PLACES = {
  chenHome: createHome('14 Alder St', 42.3068, -71.1462),
  lincolnElementary: createPlace('Lincoln Elementary', '19 Kennard Rd', 42.3302, -71.1241),
  oakMiddle: createPlace('Oak Middle', '240 Pond St', 42.3129, -71.1142),
  whitcombAcademy: createPlace(
    'Eleanor Whitcomb Academy for Science and the Performing Arts',
    '1180 Commonwealth Ave, rear entrance by the gymnasium',
    42.3498,
    -71.1335,
  ),
  scienceMuseum: createPlace('Science Museum', '1 Science Park', 42.3676, -71.0712),
  harborPool: createPlace('Harbor Swim Club', '85 Day Blvd', 42.3296, -71.0462),
  riversideFields: createPlace('Riverside Fields', '400 Soldiers Field Rd', 42.3652, -71.1338),
  dialysisCenter: createPlace('Northside Dialysis', '62 Highland Ave', 42.3868, -71.0985),
  rehabClinic: createPlace('Charles River Rehab', '310 Mount Auburn St', 42.3749, -71.1342),
  medicalCenter: createPlace('Fenway Medical Center', '45 Francis St', 42.3362, -71.1068),
  airport: createPlace('Logan Airport, Terminal E', '500 Terminal E', 42.3693, -71.0197),
  copleyHotel: createPlace('Copley Garden Hotel', '120 Huntington Ave', 42.3466, -71.0795),
  conventionCenter: createPlace('Convention Center', '415 Summer St', 42.3459, -71.0457),
  concordBridge: createPlace('Old North Bridge', '174 Liberty St, Concord', 42.469, -71.3506),
};
