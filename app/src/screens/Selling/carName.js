/** "Aster Touring", for a vehicle, price, quote, order or test drive. */
export const carName = ({ vehicleModel, model = vehicleModel, trim }) => `${model} ${trim}`;
