import '../../test/native/mockPhone';
import createFakeServices from '../../dev/fakes/createFakeServices';
import deviceServices from '../../src/device';

// `keyValueStorage` is AsyncStorage itself, of which the app uses only a part.
const { apiBaseUrl, keyValueStorage, ...adapters } = deviceServices;
const fakeServices = createFakeServices();

const listMemberNames = service =>
  Object.keys(service)
    .filter(name => name !== 'controls')
    .sort();

it('has the same services as the fakes', () => {
  expect(listMemberNames(deviceServices)).toEqual(listMemberNames(fakeServices));
});

it.each(Object.keys(adapters))('gives %s the same members as its fake', serviceName => {
  expect(listMemberNames(adapters[serviceName])).toEqual(
    listMemberNames(fakeServices[serviceName]),
  );
});

it('has every method of the fake storage in AsyncStorage', () => {
  expect(listMemberNames(keyValueStorage)).toEqual(
    expect.arrayContaining(listMemberNames(fakeServices.keyValueStorage)),
  );
});
