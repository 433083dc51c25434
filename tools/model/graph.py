"""Writes a TensorFlow Lite flatbuffer, op by op.

Writing the file directly, with no converter, carries the 4-bit weights exactly as they were
rounded, and keeps every op and op version within TensorFlow Lite 2.17.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

import flatbuffers
import numpy as np
from ai_edge_litert import schema_py_generated as schema
from numpy.typing import NDArray

Shape = tuple[int, ...]

_TYPES = {
    "float32": schema.TensorType.FLOAT32,
    "int32": schema.TensorType.INT32,
    "uint8": schema.TensorType.UINT8,
}
_HYBRID_PER_CHANNEL_VERSION = 12


@dataclass(frozen=True)
class Node:
    index: int
    shape: Shape


@dataclass(frozen=True)
class QuantisedLinear:
    """y = x @ (levels * scales[:, None]).T + bias, with `levels` stored in `bits` bits."""

    levels: NDArray[np.int8]
    scales: NDArray[np.float32]
    bias: NDArray[np.float32]
    bits: int


Operand = Node | NDArray[np.float32] | float


class Graph:
    def __init__(self) -> None:
        # Equal constants share a buffer. The format reserves the first for tensors without data.
        self._buffers: dict[bytes, int] = {b"": 0}
        self._tensors: list[Any] = []
        self._operators: list[Any] = []
        self._codes: list[tuple[int, int]] = []

    def pixels(self, size: int) -> Node:
        """A uint8 RGB input that `dequantise` turns into (value - 128) / 128."""
        node = self._tensor((1, size, size, 3), _TYPES["uint8"])
        self._set_scales(node, [1 / 128], zero_point=128)
        return node

    def dequantise(self, x: Node) -> Node:
        return self._op("DEQUANTIZE", [x], x.shape)

    def constant(self, value: NDArray[np.float32] | NDArray[np.int32]) -> Node:
        return self._tensor(value.shape, _TYPES[value.dtype.name], value.tobytes())

    def add(self, a: Operand, b: Operand) -> Node:
        return self._elementwise("ADD", a, b)

    def sub(self, a: Operand, b: Operand) -> Node:
        return self._elementwise("SUB", a, b)

    def mul(self, a: Operand, b: Operand) -> Node:
        return self._elementwise("MUL", a, b)

    def divide(self, a: Operand, b: Operand) -> Node:
        return self._elementwise("DIV", a, b)

    def maximum(self, a: Operand, b: Operand) -> Node:
        return self._elementwise("MAXIMUM", a, b)

    def minimum(self, a: Operand, b: Operand) -> Node:
        return self._elementwise("MINIMUM", a, b)

    def unary(self, name: str, x: Node) -> Node:
        return self._op(name, [x], x.shape)

    def gelu(self, x: Node) -> Node:
        return self._op("GELU", [x], x.shape, _options("Gelu", approximate=True))

    def softmax(self, x: Node) -> Node:
        return self._op("SOFTMAX", [x], x.shape, _options("Softmax", beta=1.0))

    def reduce(self, name: str, x: Node, axis: int) -> Node:
        """MEAN, SUM or REDUCE_MAX along one axis, which is kept with length 1."""
        axis %= len(x.shape)
        shape = (*x.shape[:axis], 1, *x.shape[axis + 1 :])
        return self._op(name, [x, self._ints([axis])], shape, _options("Reducer", keepDims=True))

    def dot(self, a: Operand, b: Operand) -> Node:
        """The sum of products along the last axis, which is kept with length 1."""
        return self.reduce("SUM", self.mul(a, b), -1)

    def reshape(self, x: Node, *shape: int) -> Node:
        return self._op("RESHAPE", [x, self._ints(shape)], shape)

    def transpose(self, x: Node, *order: int) -> Node:
        return self._op("TRANSPOSE", [x, self._ints(order)], tuple(x.shape[i] for i in order))

    def cut(self, x: Node, axis: int, start: int, end: int) -> Node:
        begin, shape = [0] * len(x.shape), list(x.shape)
        begin[axis], shape[axis] = start, end - start
        return self._op("SLICE", [x, self._ints(begin), self._ints(shape)], tuple(shape))

    def concatenate(self, parts: Sequence[Node], axis: int) -> Node:
        shape = list(parts[0].shape)
        shape[axis] = sum(part.shape[axis] for part in parts)
        return self._op("CONCATENATION", parts, tuple(shape), _options("Concatenation", axis=axis))

    def matmul(self, a: Node, b: Node) -> Node:
        return self._op(
            "BATCH_MATMUL", [a, b], (*a.shape[:-1], b.shape[-1]), _options("BatchMatMul")
        )

    def project(self, x: Node, weight: NDArray[np.float32]) -> Node:
        """x @ weight.T, in floating point."""
        bias = np.zeros(len(weight), np.float32)
        return self._fully_connected(x, self.constant(weight), bias, version=5)

    def quantised_linear(self, x: Node, layer: QuantisedLinear) -> Node:
        """The runtime rounds each row of `x` to 8 bits, and multiplies in integers."""
        if layer.bits == 4:
            nibbles = layer.levels.reshape(-1).view(np.uint8) & 0x0F
            kind, data = schema.TensorType.INT4, (nibbles[0::2] | nibbles[1::2] << 4).tobytes()
        else:
            kind, data = schema.TensorType.INT8, layer.levels.tobytes()
        weight = self._tensor(layer.levels.shape, kind, data)
        self._set_scales(weight, layer.scales.tolist(), zero_point=0)
        return self._fully_connected(x, weight, layer.bias, _HYBRID_PER_CHANNEL_VERSION)

    def serialise(self, source: Node, result: Node) -> bytes:
        subgraph = schema.SubGraphT()
        subgraph.tensors, subgraph.operators = self._tensors, self._operators
        subgraph.inputs, subgraph.outputs = [source.index], [result.index]
        model = schema.ModelT()
        model.version, model.subgraphs = 3, [subgraph]
        model.buffers = [_buffer(data) for data in self._buffers]
        model.operatorCodes = [_operator_code(*code) for code in self._codes]
        builder = flatbuffers.Builder()
        builder.Finish(model.Pack(builder), file_identifier=b"TFL3")
        return bytes(builder.Output())

    def _fully_connected(
        self, x: Node, weight: Node, bias: NDArray[np.float32], version: int
    ) -> Node:
        options = _options("FullyConnected", keepNumDims=True, asymmetricQuantizeInputs=True)
        shape = (*x.shape[:-1], weight.shape[0])
        return self._op(
            "FULLY_CONNECTED", [x, weight, self.constant(bias)], shape, options, version
        )

    def _elementwise(self, name: str, *operands: Operand) -> Node:
        nodes = [
            x if isinstance(x, Node) else self.constant(np.atleast_1d(x).astype(np.float32))
            for x in operands
        ]
        options = _options(name.title()) if name in ("ADD", "SUB", "MUL", "DIV") else None
        return self._op(name, nodes, np.broadcast_shapes(*(x.shape for x in nodes)), options)

    def _ints(self, values: Sequence[int]) -> Node:
        return self.constant(np.array(values, np.int32))

    def _tensor(self, shape: Shape, kind: int, data: bytes = b"") -> Node:
        tensor = schema.TensorT()
        tensor.name, tensor.shape, tensor.type = f"t{len(self._tensors)}", list(shape), kind
        tensor.buffer = self._buffers.setdefault(data, len(self._buffers))
        self._tensors.append(tensor)
        return Node(len(self._tensors) - 1, shape)

    def _set_scales(self, node: Node, scales: list[float], zero_point: int) -> None:
        parameters = schema.QuantizationParametersT()
        parameters.scale, parameters.zeroPoint = scales, [zero_point] * len(scales)
        self._tensors[node.index].quantization = parameters

    def _op(
        self,
        name: str,
        inputs: Sequence[Node],
        shape: Shape,
        options: tuple[int, Any] | None = None,
        version: int = 1,
    ) -> Node:
        code = (getattr(schema.BuiltinOperator, name), version)
        if code not in self._codes:
            self._codes.append(code)
        result = self._tensor(shape, _TYPES["float32"])
        operator = schema.OperatorT()
        operator.opcodeIndex = self._codes.index(code)
        operator.inputs, operator.outputs = [x.index for x in inputs], [result.index]
        if options:
            operator.builtinOptionsType, operator.builtinOptions = options
        self._operators.append(operator)
        return result


def _options(name: str, **fields: float) -> tuple[int, Any]:
    options = getattr(schema, f"{name}OptionsT")()
    for field, value in fields.items():
        setattr(options, field, value)
    return getattr(schema.BuiltinOptions, f"{name}Options"), options


def _buffer(data: bytes) -> object:
    buffer = schema.BufferT()
    if data:
        buffer.data = np.frombuffer(data, np.uint8)
    return buffer


def _operator_code(builtin: int, version: int) -> object:
    code = schema.OperatorCodeT()
    code.builtinCode, code.version = builtin, version
    code.deprecatedBuiltinCode = min(
        builtin, schema.BuiltinOperator.PLACEHOLDER_FOR_GREATER_OP_CODES
    )
    return code
