import { act, fireEvent, screen } from "@testing-library/react-native";
import DateTimePickerModal from "react-native-modal-datetime-picker";

import { renderWithServices } from "../../../../../test/app/renderWithServices";
import { DateTimeField } from "./index";

it("passes wall-clock fields to the native picker and back, whatever the device's zone", async () => {
  const onChange = jest.fn();
  await renderWithServices(
    <DateTimeField
      label="Depart"
      mode="datetime"
      value={{ date: "2027-07-07", time: "08:05" }}
      maxDate="2027-09-05"
      onChange={onChange}
    />,
  );

  fireEvent.press(screen.getByRole("button", { name: "Depart: Wed 7 Jul, 08:05" }));
  const { date, maximumDate, onConfirm } = screen.UNSAFE_getByType(DateTimePickerModal).props;
  expect(date).toEqual(new Date(2027, 6, 7, 8, 5));
  expect(maximumDate).toEqual(new Date(2027, 8, 5, 23, 59));

  act(() => onConfirm(new Date(2027, 6, 9, 23, 45)));
  expect(onChange).toHaveBeenCalledWith({ date: "2027-07-09", time: "23:45" });
  expect(screen.UNSAFE_queryByType(DateTimePickerModal)).toBeNull();
});
