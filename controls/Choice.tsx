import React from 'react';
import styled from 'styled-components/native';
import {Outline} from './Button';
import {onKeys, useFocusRing} from './keys';
import {Row} from './layout';
import {Compact} from './Text';

export interface ChoiceProps<Value extends string> {
  /** Names the control for screen readers. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

const Option = styled(Outline)<{$chosen: boolean}>`
  padding: 6px 2px;
  background-color: ${({theme, $chosen}) => ($chosen ? theme.accent : 'transparent')};
`;

/** A few options side by side, of which one is filled. */
export function Choice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const ring = useFocusRing(options.length, index => onChange(options[index].value));
  const tabStop = Math.max(
    0,
    options.findIndex(option => option.value === value),
  );
  return (
    <Row role="radiogroup" aria-label={label} $gap={6} $wrap>
      {options.map((option, index) => {
        const chosen = option.value === value;
        return (
          <Option
            key={option.value}
            role="radio"
            aria-checked={chosen}
            ref={ring.refAt(index)}
            tabIndex={index === tabStop ? 0 : -1}
            onKeyDown={onKeys({...ring.arrowsAt(index), ' ': () => onChange(option.value)})}
            $chosen={chosen}
            $grow
            onPress={() => onChange(option.value)}
          >
            <Compact $centred $tone={chosen ? 'onColour' : 'text'}>
              {option.label}
            </Compact>
          </Option>
        );
      })}
    </Row>
  );
}
