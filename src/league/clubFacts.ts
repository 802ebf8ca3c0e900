import type { DivisionId } from './types';

export type KitPattern =
  'plain' | 'hoops' | 'thin-hoops' | 'stripes' | 'sleeves' | 'band' | 'diamond';

type ClubFacts = readonly [
  id: string,
  name: string,
  shortName: string,
  code: string,
  primary: string,
  secondary: string,
  pattern: KitPattern,
];

/** The 2026-27 membership. Short names, codes and kits are model-labelled and unofficial. */
// prettier-ignore
export const CLUB_FACTS: Record<DivisionId, readonly ClubFacts[]> = {
  prem: [
    ['aberdeen', 'Aberdeen', 'Aberdeen', 'ABE', '#E2001A', '#FFFFFF', 'plain'],
    ['celtic', 'Celtic', 'Celtic', 'CEL', '#018749', '#FFFFFF', 'hoops'],
    ['dundee', 'Dundee', 'Dundee', 'DEE', '#14234B', '#FFFFFF', 'plain'],
    ['dundee-united', 'Dundee United', 'Dundee Utd', 'DUT', '#F26B21', '#000000', 'plain'],
    ['falkirk', 'Falkirk', 'Falkirk', 'FAL', '#0B1F4B', '#FFFFFF', 'plain'],
    ['hearts', 'Heart of Midlothian', 'Hearts', 'HEA', '#7A1F35', '#FFFFFF', 'plain'],
    ['hibernian', 'Hibernian', 'Hibernian', 'HIB', '#00753B', '#FFFFFF', 'sleeves'],
    ['kilmarnock', 'Kilmarnock', 'Kilmarnock', 'KIL', '#1F3F9A', '#FFFFFF', 'stripes'],
    ['motherwell', 'Motherwell', 'Motherwell', 'MOT', '#FBBA2D', '#7A143F', 'band'],
    ['rangers', 'Rangers', 'Rangers', 'RAN', '#1B458F', '#FFFFFF', 'plain'],
    ['st-johnstone', 'St Johnstone', 'St Johnstone', 'STJ', '#244BA0', '#FFFFFF', 'plain'],
    ['st-mirren', 'St Mirren', 'St Mirren', 'STM', '#000000', '#FFFFFF', 'stripes'],
  ],
  champ: [
    ['arbroath', 'Arbroath', 'Arbroath', 'ARB', '#7B1E32', '#FFFFFF', 'plain'],
    ['ayr-united', 'Ayr United', 'Ayr Utd', 'AYR', '#FFFFFF', '#000000', 'plain'],
    ['dunfermline', 'Dunfermline Athletic', 'Dunfermline', 'DNF', '#000000', '#FFFFFF', 'stripes'],
    ['inverness-ct', 'Inverness Caledonian Thistle', 'Inverness CT', 'ICT', '#1C4BA0', '#D71920', 'stripes'],
    ['livingston', 'Livingston', 'Livingston', 'LIV', '#FFC20E', '#000000', 'plain'],
    ['morton', 'Greenock Morton', 'Morton', 'MOR', '#0A4DA2', '#FFFFFF', 'hoops'],
    ['partick-thistle', 'Partick Thistle', 'Partick', 'PAR', '#FFD200', '#D71920', 'stripes'],
    ['queens-park', "Queen's Park", "Queen's Park", 'QPK', '#000000', '#FFFFFF', 'thin-hoops'],
    ['raith-rovers', 'Raith Rovers', 'Raith Rovers', 'RAI', '#10204B', '#FFFFFF', 'plain'],
    ['stenhousemuir', 'Stenhousemuir', 'Stenhousemuir', 'STE', '#74172F', '#FFFFFF', 'plain'],
  ],
  l1: [
    ['airdrieonians', 'Airdrieonians', 'Airdrie', 'AIR', '#FFFFFF', '#D71920', 'diamond'],
    ['alloa-athletic', 'Alloa Athletic', 'Alloa', 'ALL', '#F5B417', '#000000', 'hoops'],
    ['cove-rangers', 'Cove Rangers', 'Cove Rangers', 'COV', '#1747A6', '#FFFFFF', 'plain'],
    ['east-fife', 'East Fife', 'East Fife', 'EFI', '#F2B01E', '#000000', 'stripes'],
    ['east-kilbride', 'East Kilbride', 'East Kilbride', 'EKB', '#F2B81C', '#14234B', 'plain'],
    ['hamilton', 'Hamilton Academical', 'Hamilton', 'HAM', '#D71920', '#FFFFFF', 'hoops'],
    ['montrose', 'Montrose', 'Montrose', 'MON', '#1B4A9C', '#FFFFFF', 'plain'],
    ['peterhead', 'Peterhead', 'Peterhead', 'PET', '#1D4FA5', '#FFFFFF', 'plain'],
    ['queen-of-the-south', 'Queen of the South', 'Queen of Sth', 'QOS', '#1546A0', '#FFFFFF', 'plain'],
    ['ross-county', 'Ross County', 'Ross County', 'ROS', '#0F1F48', '#D71920', 'plain'],
  ],
  l2: [
    ['annan-athletic', 'Annan Athletic', 'Annan', 'ANN', '#F5B417', '#000000', 'stripes'],
    ['clyde', 'Clyde', 'Clyde', 'CLY', '#FFFFFF', '#D71920', 'plain'],
    ['dumbarton', 'Dumbarton', 'Dumbarton', 'DUM', '#F4B223', '#000000', 'plain'],
    ['edinburgh-city', 'Edinburgh City', 'Edinburgh C', 'EDI', '#FFFFFF', '#000000', 'plain'],
    ['elgin-city', 'Elgin City', 'Elgin City', 'ELG', '#000000', '#FFFFFF', 'stripes'],
    ['forfar-athletic', 'Forfar Athletic', 'Forfar', 'FOR', '#7DB9E8', '#14234B', 'plain'],
    ['kelty-hearts', 'Kelty Hearts', 'Kelty Hearts', 'KEL', '#76182F', '#FFFFFF', 'plain'],
    ['spartans', 'The Spartans', 'Spartans', 'SPA', '#FFFFFF', '#D71920', 'plain'],
    ['stirling-albion', 'Stirling Albion', 'Stirling', 'STI', '#D71920', '#FFFFFF', 'plain'],
    ['stranraer', 'Stranraer', 'Stranraer', 'STR', '#1848A3', '#FFFFFF', 'plain'],
  ],
};
