import { createNavigationUrl } from '../navigationUrl';

const from = { lat: 59.3293, lon: 18.0686 };
const to = { lat: 59.8586, lon: 17.6389 };

describe('createNavigationUrl', () => {
  it('opens driving directions in Apple Maps', () => {
    expect(createNavigationUrl('apple', { from, to })).toBe(
      'https://maps.apple.com/?dirflg=d&saddr=59.32930,18.06860&daddr=59.85860,17.63890',
    );
  });

  it('opens driving directions in Google Maps', () => {
    expect(createNavigationUrl('google', { from, to })).toBe(
      'https://www.google.com/maps/dir/?api=1&travelmode=driving&origin=59.32930,18.06860&destination=59.85860,17.63890',
    );
  });

  it('leaves the origin to the maps app when the device is 100 m from the start', () => {
    expect(createNavigationUrl('apple', { from, to }, { ...from, lat: 59.3302 })).toBe(
      'https://maps.apple.com/?dirflg=d&daddr=59.85860,17.63890',
    );
  });

  it('has an origin when the device is elsewhere', () => {
    expect(createNavigationUrl('apple', { from, to }, to)).toContain('&saddr=59.32930,18.06860');
  });
});
