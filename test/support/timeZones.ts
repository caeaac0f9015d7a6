export const TIME_ZONES = ["Pacific/Pago_Pago", "America/New_York", "Pacific/Guam"]
