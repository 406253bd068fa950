/** Image sources by icon and tone. Metro needs a literal path in each `require`. */
export const MARKER_IMAGES = {
  vehicle: {
    accent: require('../../../assets/markers/vehicle-accent.png'),
    success: require('../../../assets/markers/vehicle-success.png'),
    info: require('../../../assets/markers/vehicle-info.png'),
    danger: require('../../../assets/markers/vehicle-danger.png'),
    neutral: require('../../../assets/markers/vehicle-neutral.png'),
  },
  pickup: {
    accent: require('../../../assets/markers/pickup-accent.png'),
    success: require('../../../assets/markers/pickup-success.png'),
    info: require('../../../assets/markers/pickup-info.png'),
    danger: require('../../../assets/markers/pickup-danger.png'),
    neutral: require('../../../assets/markers/pickup-neutral.png'),
  },
  dropoff: {
    accent: require('../../../assets/markers/dropoff-accent.png'),
    success: require('../../../assets/markers/dropoff-success.png'),
    info: require('../../../assets/markers/dropoff-info.png'),
    danger: require('../../../assets/markers/dropoff-danger.png'),
    neutral: require('../../../assets/markers/dropoff-neutral.png'),
  },
  home: {
    accent: require('../../../assets/markers/home-accent.png'),
    success: require('../../../assets/markers/home-success.png'),
    info: require('../../../assets/markers/home-info.png'),
    danger: require('../../../assets/markers/home-danger.png'),
    neutral: require('../../../assets/markers/home-neutral.png'),
  },
};
