import { createHome, PLACES } from './places.js';
import { listRiders } from './riders.js';

const REYES_HOME = createHome('210 Birch Ave', 42.3152, -71.1498);
const MENON_HOME = createHome('77 Walnut Park', 42.2921, -71.0903);

export const ROUTE_4_RIDERS = listRiders(PLACES.lincolnElementary, [
  ['Theo Okafor', createHome('52 Fir Way', 42.2871, -71.1638)],
  ['Lucy Brandt', createHome('9 Elm Rd', 42.2928, -71.1549)],
  ['Omar Haddad', createHome('131 Dogwood Ln', 42.3004, -71.1571), { needs: 'Carries an EpiPen' }],
  ['Maya Chen', PLACES.chenHome, { needs: 'Booster seat', externalId: 'LE-20417' }],
  ['Jonah Reyes', REYES_HOME],
  ['Sofia Reyes', REYES_HOME],
  ['Ella Novak', createHome('8 Cedar Ct', 42.3241, -71.1527)],
]);

export const ROUTE_7_RIDERS = listRiders(PLACES.oakMiddle, [
  ['Ines Duarte', createHome('305 Linden St', 42.2762, -71.0931)],
  ['Felix Lund', createHome('18 Juniper Ter', 42.2838, -71.0816)],
  ['Ravi Menon', MENON_HOME],
  ['Anika Menon', MENON_HOME],
  ['Nora Quinn', createHome('64 Hawthorn St', 42.3016, -71.0779)],
  ['Zoe Tanaka', createHome('12 Laurel Pl', 42.3121, -71.0842)],
  ['Malik Johnson', createHome('450 Chestnut Ave', 42.3197, -71.0968)],
]);

export const ROUTE_2_RIDERS = listRiders(PLACES.whitcombAcademy, [
  [
    'Isaac Feldman',
    createHome('26 Willow Cres', 42.3318, -71.1912),
    { usesWheelchair: true, needs: 'Power wheelchair. Use the rear lift and all four tie-downs.' },
  ],
  [
    'Maria Fernanda de los Santos Villanueva-Whitaker',
    createHome('1420 Sycamore Hill Pkwy, Building C, Apartment 1204', 42.3452, -71.1768),
    { defaultEscortCount: 1, needs: 'Rides with an aide' },
  ],
  ['Owen Gallagher', createHome('93 Poplar St', 42.3571, -71.1589)],
]);

export const ROUTE_9_RIDERS = listRiders(PLACES.lincolnElementary, [
  ['Amara Diallo', createHome('41 Magnolia St', 42.3462, -71.0981), { needs: 'Booster seat' }],
  ['Henry Walsh', createHome('7 Spruce Pl', 42.3471, -71.1087)],
  ['Linh Nguyễn', createHome('188 Aspen Ave', 42.3442, -71.1193)],
  ['Diego Morales', createHome('23 Holly Rd', 42.3401, -71.1296), { needs: 'Sits in front' }],
  ["Siobhan O'Leary", createHome('60 Beech Rd', 42.3364, -71.1371)],
]);

export const EARLY_RIDERS = listRiders(PLACES.oakMiddle, [
  ['Ruby Baker', createHome('35 Hazel St', 42.2834, -71.1327)],
  ['Elijah Grant', createHome('112 Rowan Ave', 42.2889, -71.1216)],
  ['Hana Kowalski', createHome('5 Larch Ln', 42.2957, -71.1302)],
  ['Mateo Silva', createHome('270 Hemlock St', 42.3012, -71.1158)],
]);

export const SWIM_RIDERS = listRiders(PLACES.oakMiddle, [
  ['Chloe Martin', createHome('16 Ash St', 42.3188, -71.1089)],
  ['Yusuf Demir', createHome('84 Locust Ave', 42.3071, -71.1042)],
  ['Tessa Whitfield', createHome('29 Myrtle St', 42.3226, -71.1013)],
  ['Andre Baptiste', createHome('143 Cypress St', 42.3268, -71.1172)],
]);

export const UNROUTED_RIDERS = listRiders(PLACES.lincolnElementary, [
  ['Caleb Frost', createHome('98 Maple Ter', 42.3349, -71.1438)],
  ['Leila Farouk', createHome('21 Tamarack Rd')],
  ['Ben Sorensen', createHome('366 Hickory Ave, Unit 2')],
]);
