/** Small files in each layout that the import reads. All of their records are invented. */

export const SPREADSHEET_CSV = `Date,Category,Vendor,Odometer,Gallons,Cost,Notes
2026-03-04,Diesel,Desert Travel Plaza,48260,62.418,237.13,
2026-03-25,Repair,Mesa RV Electric,48910,,1234.56,"Inverter, fuse and labor"
2026-04-03,Camping,Saguaro Flats,,,135.00,Site 12
2026-04-18,Tolls,Café Crossing,,,14.50,
`;

export const FUELLY_FUEL_CSV = `car_name, model, mpg,  odometer, miles, gallons, price, city_percentage, fuelup_date, date_added, tags, notes, missed_fuelup, partial_fuelup, latitude, longitude, brand
"Juniper","Tiffin Allegro",8.1,12400.0,400,49.5,3.899,10,2026-05-20,2026-05-21 08:00:00,"","Windy",1,0,33.45,-112.07,"Ridge Fuel"
"Juniper","Tiffin Allegro",0,12000.0,300,15,3.139,10,2026-05-02,2026-05-02 18:30:00,"","",0,1,,,""
`;

export const FUELLY_SERVICE_CSV = `car_name, model, odometer, price, service_date, date_added, tags, service_type, sub_service_types, notes, latitude, longitude
"Juniper","Tiffin Allegro",12100.0,289.5,2026-05-10,2026-05-11 08:00:00,"",service,"Engine Oil, Air Filter","Synthetic",,
"Juniper","Tiffin Allegro",11800.0,,2026-04-15,2026-04-15 08:00:00,"",expense,"Car Wash","",,
"Juniper","Tiffin Allegro",9000.0,98000,2025-11-01,2025-11-01 08:00:00,"",bought,"","",,
`;

export const FUELIO_LOG_CSV = `"Data","Odo (mi)","Fuel (litres)","Full","Price (optional)","mpg (optional)","latitude (optional)","longitude (optional)","City (optional)","Notes (optional)","Missed","TankNumber","FuelType","VolumePrice","StationID (optional)"
"2026-06-14 09:12","30500.0","80.25","1","128.32","24.1","54.1","-2.5","Kendal","","0","1","-1","1.599","0"
"2026-06-20 17:40","30710.0","12.5","0","15.0","","","","","Bottle","1","2","0","1.2","0"
`;

export const FUELIO_CSV = `"## Vehicle"
"Name","DistUnit","FuelUnit","ImportCSVDateFormat","Tank1Type","Tank2Type","FuelUnitTank2"
"Camper","1","0","yyyy-MM-dd","200","400","0"
"## Log"
${FUELIO_LOG_CSV}"## CostCategories"
"CostTypeID","Name","priority","color"
"1","Service","0",""
"7","Tolls","0",""
"## Costs"
"CostTitle","Date","Odo","CostTypeID","Notes","Cost","flag","isTemplate","isIncome"
"Timing belt","2026-06-16 10:00","30600","1","","540.0","0","0","0"
"Bridge","2026-06-17","0","7","","6.7","0","0","0"
"Monthly pass","2026-06-01","0","7","","40.0","0","1","0"
"Ride share","2026-06-18","0","7","","25.0","0","0","1"
"## FavStations"
"NameBrand","Latitude","Longitude"
"Fell Fuels","54.1","-2.5"
`;

export const DRIVVO_CSV = `##Refuelling
"Odometer (km)","Date","Fuel","Price / L","Total cost","Volume","Filled tank completely","Second fuel","Price / L","Total cost","Volume","Filled tank completely" 2,"Third fuel","Price / L","Total cost","Volume","Filled tank completely" 3,"Fuel efficiency","Petrol station","Notes"
"80100.0","2026-07-01 08:15:00","Diesel","1.799","90.845","50.500","Yes","","0","0","0","No","","0","0","0","No","0 L/100km","Nordtank","Ferry day"
"80600.0","2026-07-19 12:00:00","Diesel","1.750","35","20.000","No","LPG","0.95","9.5","10","Yes","","0","0","0","No","9,800 L/100km","Fjord Oil",""

##Expense
"Odometer (km)","Date","Total cost","Type of expense","Expense location","Notes"
"0.0","2026-07-02 09:00:00","42","Ferry","Baltic Lines",""

##Service
"Odometer (km)","Date","Total cost","Type of service","Service location","Notes"
"80400.0","2026-07-10 09:30:00","160.5","Engine oil","Hill Garage","Line one
line two"
`;

export const LUBELOGGER_FUEL_CSV = `Date,Odometer,FuelConsumed,Cost,FuelEconomy,IsFillToFull,MissedFuelUp,Notes,Tags
8/2/2026,61200,40.125,$152.07,8.2,True,False,,
8/23/2026,61540,20.5,$79.95,0,False,True,Topped up,
`;

export const LUBELOGGER_SERVICE_CSV = `Date,Description,Cost,Notes,Odometer,Tags
09/01/2026,Engine oil,"$1,234.56",Full service,62000,
09/02/2026,Roof reseal,$80.00,,62050,
`;
