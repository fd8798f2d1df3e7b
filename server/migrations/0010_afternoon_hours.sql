-- Version 1 read every typed time on the 24-hour clock, and so kept `9-5` as 09:00 to 05:00 and
-- `4-9` as 04:00 to 09:00. A shift that a showroom could really keep, such as 18:00 to 02:00, stays.
DO $$
DECLARE
	place record;
	shift jsonb;
	shifts jsonb;
	opens interval;
	closes interval;
	last_close interval;
BEGIN
	FOR place IN SELECT id, key AS weekday, value AS typed FROM showrooms, jsonb_each(hours) LOOP
		shifts := '[]';
		last_close := '0:00';
		FOR shift IN SELECT jsonb_array_elements(place.typed) LOOP
			opens := shift ->> 'open';
			closes := shift ->> 'close';
			-- Any other closing time was typed on the 24-hour clock.
			IF closes BETWEEN '1:00' AND '12:59' AND opens >= '1:00' THEN
				IF opens < least(greatest('7:00', last_close), '12:00') THEN opens := opens + '12:00'; END IF;
				IF closes <= opens THEN closes := closes + '24:00'; END IF;
				-- Over 12 hours is too long for one of several shifts, or for one moved to the afternoon.
				IF closes - opens > '16:00' OR closes - opens > '12:00'
					AND (jsonb_array_length(place.typed) > 1 OR opens <> (shift ->> 'open')::interval)
				THEN closes := closes - '12:00'::interval; END IF;
			END IF;
			IF opens < '12:00' THEN last_close := closes; END IF;
			shifts := shifts || jsonb_build_object('open', to_char(opens::time, 'HH24:MI'), 'close', to_char(closes::time, 'HH24:MI'));
		END LOOP;
		UPDATE showrooms SET hours = jsonb_set(hours, ARRAY[place.weekday], shifts) WHERE id = place.id;
	END LOOP;
END $$;
