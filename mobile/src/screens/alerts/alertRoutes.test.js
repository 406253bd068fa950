import { findAlertMembership, selectLinkedRoute, selectStaffRoute } from './alertRoutes';

function createMembership(role, orgId, status = 'active') {
  return { role, orgId, status };
}

function createSession(...memberships) {
  return { membership: memberships[0], memberships };
}

describe('findAlertMembership', () => {
  test("returns the staff membership at the alert's organization", () => {
    const expected = createMembership('dispatcher', 'harbor');
    const session = createSession(createMembership('admin', 'maple'), expected);

    expect(findAlertMembership({ recipientType: 'dispatch', orgId: 'harbor' }, session)).toBe(
      expected,
    );
  });

  test("keeps the chosen guardian membership for another provider's rider", () => {
    const expected = createMembership('guardian', 'maple');
    const session = createSession(expected, createMembership('guardian', 'harbor'));

    expect(findAlertMembership({ recipientType: 'linked', orgId: 'harbor' }, session)).toBe(
      expected,
    );
  });

  test('returns null when the matching membership is pending', () => {
    const session = createSession(
      createMembership('driver', 'maple'),
      createMembership('guardian', 'maple', 'pending'),
    );

    expect(findAlertMembership({ recipientType: 'linked', orgId: 'maple' }, session)).toBeNull();
  });

  test('returns null for a link request once its admin has become a dispatcher', () => {
    const alert = { kind: 'link_requested', recipientType: 'dispatch', orgId: 'maple' };

    expect(
      findAlertMembership(alert, createSession(createMembership('dispatcher', 'maple'))),
    ).toBeNull();
  });
});

describe('selectStaffRoute', () => {
  test("opens Today for a driver's alert without a manifest", () => {
    const alert = { kind: 'cancel_stop', recipientType: 'driver', manifestId: null };

    expect(selectStaffRoute(alert).params.screen).toBe('Today');
  });
});

describe('selectLinkedRoute', () => {
  test('opens Map for the sibling who is still on the trip', () => {
    const alert = { kind: 'announcement', manifestId: 'route4', riderIds: ['maya', 'leo'] };
    const riders = [
      { id: 'maya', nextTrip: null },
      { id: 'leo', nextTrip: { manifestId: 'route4', status: 'in_progress' } },
    ];

    expect(selectLinkedRoute(alert, riders).params).toEqual({
      screen: 'Map',
      params: { riderId: 'leo' },
    });
  });

  test('opens upcoming trips for a change to a later trip than the one in progress', () => {
    const alert = { kind: 'trip_changed', manifestId: 'route9', riderIds: ['maya'] };
    const riders = [{ id: 'maya', nextTrip: { manifestId: 'route4', status: 'in_progress' } }];

    expect(selectLinkedRoute(alert, riders)).toEqual({
      name: 'RiderTrips',
      params: { riderId: 'maya', period: 'upcoming', manifestId: 'route9' },
    });
  });

  test('opens Home for a link decision', () => {
    expect(selectLinkedRoute({ kind: 'link_decided', riderIds: [] }, []).params.screen).toBe(
      'Home',
    );
  });
});
