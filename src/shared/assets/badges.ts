// Written by `npm run assets`.

/** By `badgeAsset`. The small image is drawn for 14–24 pt, the large for up to 96 pt. */
export const BADGES: Record<string, { small: number; large: number }> = {
  badge_aberdeen: {
    small: require('../../../assets/badges/small/badge_aberdeen.png'),
    large: require('../../../assets/badges/badge_aberdeen.png'),
  },
  badge_celtic: {
    small: require('../../../assets/badges/small/badge_celtic.png'),
    large: require('../../../assets/badges/badge_celtic.png'),
  },
  badge_dundee: {
    small: require('../../../assets/badges/small/badge_dundee.png'),
    large: require('../../../assets/badges/badge_dundee.png'),
  },
  badge_dundee_united: {
    small: require('../../../assets/badges/small/badge_dundee_united.png'),
    large: require('../../../assets/badges/badge_dundee_united.png'),
  },
  badge_falkirk: {
    small: require('../../../assets/badges/small/badge_falkirk.png'),
    large: require('../../../assets/badges/badge_falkirk.png'),
  },
  badge_hearts: {
    small: require('../../../assets/badges/small/badge_hearts.png'),
    large: require('../../../assets/badges/badge_hearts.png'),
  },
  badge_hibernian: {
    small: require('../../../assets/badges/small/badge_hibernian.png'),
    large: require('../../../assets/badges/badge_hibernian.png'),
  },
  badge_kilmarnock: {
    small: require('../../../assets/badges/small/badge_kilmarnock.png'),
    large: require('../../../assets/badges/badge_kilmarnock.png'),
  },
  badge_motherwell: {
    small: require('../../../assets/badges/small/badge_motherwell.png'),
    large: require('../../../assets/badges/badge_motherwell.png'),
  },
  badge_rangers: {
    small: require('../../../assets/badges/small/badge_rangers.png'),
    large: require('../../../assets/badges/badge_rangers.png'),
  },
  badge_st_johnstone: {
    small: require('../../../assets/badges/small/badge_st_johnstone.png'),
    large: require('../../../assets/badges/badge_st_johnstone.png'),
  },
  badge_st_mirren: {
    small: require('../../../assets/badges/small/badge_st_mirren.png'),
    large: require('../../../assets/badges/badge_st_mirren.png'),
  },
  badge_arbroath: {
    small: require('../../../assets/badges/small/badge_arbroath.png'),
    large: require('../../../assets/badges/badge_arbroath.png'),
  },
  badge_ayr_united: {
    small: require('../../../assets/badges/small/badge_ayr_united.png'),
    large: require('../../../assets/badges/badge_ayr_united.png'),
  },
  badge_dunfermline: {
    small: require('../../../assets/badges/small/badge_dunfermline.png'),
    large: require('../../../assets/badges/badge_dunfermline.png'),
  },
  badge_inverness_ct: {
    small: require('../../../assets/badges/small/badge_inverness_ct.png'),
    large: require('../../../assets/badges/badge_inverness_ct.png'),
  },
  badge_livingston: {
    small: require('../../../assets/badges/small/badge_livingston.png'),
    large: require('../../../assets/badges/badge_livingston.png'),
  },
  badge_morton: {
    small: require('../../../assets/badges/small/badge_morton.png'),
    large: require('../../../assets/badges/badge_morton.png'),
  },
  badge_partick_thistle: {
    small: require('../../../assets/badges/small/badge_partick_thistle.png'),
    large: require('../../../assets/badges/badge_partick_thistle.png'),
  },
  badge_queens_park: {
    small: require('../../../assets/badges/small/badge_queens_park.png'),
    large: require('../../../assets/badges/badge_queens_park.png'),
  },
  badge_raith_rovers: {
    small: require('../../../assets/badges/small/badge_raith_rovers.png'),
    large: require('../../../assets/badges/badge_raith_rovers.png'),
  },
  badge_stenhousemuir: {
    small: require('../../../assets/badges/small/badge_stenhousemuir.png'),
    large: require('../../../assets/badges/badge_stenhousemuir.png'),
  },
  badge_airdrieonians: {
    small: require('../../../assets/badges/small/badge_airdrieonians.png'),
    large: require('../../../assets/badges/badge_airdrieonians.png'),
  },
  badge_alloa_athletic: {
    small: require('../../../assets/badges/small/badge_alloa_athletic.png'),
    large: require('../../../assets/badges/badge_alloa_athletic.png'),
  },
  badge_cove_rangers: {
    small: require('../../../assets/badges/small/badge_cove_rangers.png'),
    large: require('../../../assets/badges/badge_cove_rangers.png'),
  },
  badge_east_fife: {
    small: require('../../../assets/badges/small/badge_east_fife.png'),
    large: require('../../../assets/badges/badge_east_fife.png'),
  },
  badge_east_kilbride: {
    small: require('../../../assets/badges/small/badge_east_kilbride.png'),
    large: require('../../../assets/badges/badge_east_kilbride.png'),
  },
  badge_hamilton: {
    small: require('../../../assets/badges/small/badge_hamilton.png'),
    large: require('../../../assets/badges/badge_hamilton.png'),
  },
  badge_montrose: {
    small: require('../../../assets/badges/small/badge_montrose.png'),
    large: require('../../../assets/badges/badge_montrose.png'),
  },
  badge_peterhead: {
    small: require('../../../assets/badges/small/badge_peterhead.png'),
    large: require('../../../assets/badges/badge_peterhead.png'),
  },
  badge_queen_of_the_south: {
    small: require('../../../assets/badges/small/badge_queen_of_the_south.png'),
    large: require('../../../assets/badges/badge_queen_of_the_south.png'),
  },
  badge_ross_county: {
    small: require('../../../assets/badges/small/badge_ross_county.png'),
    large: require('../../../assets/badges/badge_ross_county.png'),
  },
  badge_annan_athletic: {
    small: require('../../../assets/badges/small/badge_annan_athletic.png'),
    large: require('../../../assets/badges/badge_annan_athletic.png'),
  },
  badge_clyde: {
    small: require('../../../assets/badges/small/badge_clyde.png'),
    large: require('../../../assets/badges/badge_clyde.png'),
  },
  badge_dumbarton: {
    small: require('../../../assets/badges/small/badge_dumbarton.png'),
    large: require('../../../assets/badges/badge_dumbarton.png'),
  },
  badge_edinburgh_city: {
    small: require('../../../assets/badges/small/badge_edinburgh_city.png'),
    large: require('../../../assets/badges/badge_edinburgh_city.png'),
  },
  badge_elgin_city: {
    small: require('../../../assets/badges/small/badge_elgin_city.png'),
    large: require('../../../assets/badges/badge_elgin_city.png'),
  },
  badge_forfar_athletic: {
    small: require('../../../assets/badges/small/badge_forfar_athletic.png'),
    large: require('../../../assets/badges/badge_forfar_athletic.png'),
  },
  badge_kelty_hearts: {
    small: require('../../../assets/badges/small/badge_kelty_hearts.png'),
    large: require('../../../assets/badges/badge_kelty_hearts.png'),
  },
  badge_spartans: {
    small: require('../../../assets/badges/small/badge_spartans.png'),
    large: require('../../../assets/badges/badge_spartans.png'),
  },
  badge_stirling_albion: {
    small: require('../../../assets/badges/small/badge_stirling_albion.png'),
    large: require('../../../assets/badges/badge_stirling_albion.png'),
  },
  badge_stranraer: {
    small: require('../../../assets/badges/small/badge_stranraer.png'),
    large: require('../../../assets/badges/badge_stranraer.png'),
  },
};
