import {createTopic, SINNER, SWIATEK, WIMBLEDON} from 'test/factories/topics';
import {selectExamplePlayers} from './selectExamplePlayers';

test('pairs the first player with another of the same tour', () => {
  const gauff = createTopic({
    id: 'coco-gauff',
    name: 'Gauff',
    tourTopicId: 'womens-tour',
  });

  expect(
    selectExamplePlayers([WIMBLEDON, SWIATEK, SINNER, SWIATEK, gauff]),
  ).toEqual({player: 'Świątek', opponent: 'Gauff'});
});

test('uses the default pair when the player has no opponent', () => {
  expect(selectExamplePlayers([SWIATEK])).toEqual({
    player: 'Sinner',
    opponent: 'Alcaraz',
  });
});
