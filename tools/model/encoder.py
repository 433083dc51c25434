"""SigLIP's transformer with 4-bit weights: pixels in, one vector for each patch out."""

import logging
from collections.abc import Callable
from dataclasses import dataclass, replace

import numpy as np
import torch
from numpy.typing import NDArray
from torch import Tensor
from torch.nn import functional

from graph import Graph, Node, QuantisedLinear
from quantise import as_affine, to_4_bits, to_8_bits
from siglip import GRID, HEAD_WIDTH, HEADS, NORM_EPSILON, PATCH, PATCHES, WIDTH, Affine, Siglip

_BATCH = 16

LayerPair = tuple[QuantisedLinear, QuantisedLinear]


@dataclass(frozen=True)
class Encoder:
    embed: QuantisedLinear
    positions: NDArray[np.float32]
    blocks: list[tuple[LayerPair, LayerPair]]

    def write(self, graph: Graph, pixels: Node) -> Node:
        rows = graph.reshape(graph.dequantise(pixels), GRID, PATCH, GRID, PATCH * 3)
        patches = graph.reshape(graph.transpose(rows, 0, 2, 1, 3), 1, PATCHES, PATCH * PATCH * 3)
        x = graph.add(graph.quantised_linear(patches, self.embed), self.positions)
        for (query_key_value, attention_out), (expand, contract) in self.blocks:
            attended = _write_attention(graph, write_norm(graph, x), query_key_value)
            x = graph.add(x, graph.quantised_linear(attended, attention_out))
            hidden = graph.gelu(graph.quantised_linear(write_norm(graph, x), expand))
            x = graph.add(x, graph.quantised_linear(hidden, contract))
        return write_norm(graph, x)


def quantise_encoder(siglip: Siglip, images: NDArray[np.uint8]) -> Encoder:
    """Rounds layer after layer, each to follow the original's activations on `images`."""
    embed = to_8_bits(siglip.embed)
    pixels = (torch.from_numpy(images).float() - 128) / 128
    patches = pixels.view(-1, GRID, PATCH, GRID, PATCH * 3).transpose(2, 3).flatten(3).flatten(1, 2)
    exact = (siglip.embed(patches) + siglip.positions).split(_BATCH)
    rounded = (as_affine(embed)(patches) + siglip.positions).split(_BATCH)
    streams = list(zip(exact, rounded, strict=True))
    blocks = []
    for number, block in enumerate(siglip.blocks, start=1):
        logging.getLogger("model").info("Quantising block %d of %d", number, len(siglip.blocks))
        attention = _quantise_pair(streams, block.query_key_value, _attend, block.attention_out)
        blocks.append((attention, _quantise_pair(streams, block.expand, gelu, block.contract)))
    return Encoder(embed, siglip.positions.contiguous().numpy(), blocks)


def gelu(x: Tensor) -> Tensor:
    return functional.gelu(x, approximate="tanh")


def norm(x: Tensor) -> Tensor:
    return x * _inverse_size(x)


def write_norm(graph: Graph, x: Node) -> Node:
    mean_square = graph.reduce("MEAN", graph.mul(x, x), -1)
    return graph.mul(x, graph.unary("RSQRT", graph.add(mean_square, NORM_EPSILON)))


def _quantise_pair(
    streams: list[tuple[Tensor, Tensor]],
    first: Affine,
    between: Callable[[Tensor], Tensor],
    second: Affine,
) -> LayerPair:
    """Quantises `x += second(between(first(norm(x))))`, and advances both streams in place."""
    reader = to_4_bits(
        first,
        ((norm(ours), first(norm(exact)), torch.ones(ours.shape[:-1])) for exact, ours in streams),
    )
    read = as_affine(reader)
    hidden = [between(read(norm(ours))) for _, ours in streams]
    for exact, _ in streams:
        exact.add_(second(between(first(norm(exact)))))
    # An error matters in proportion to its patch's size, which the next norm divides by.
    writer = to_4_bits(
        second,
        (
            (x, exact - ours, _inverse_size(exact))
            for x, (exact, ours) in zip(hidden, streams, strict=True)
        ),
    )
    write = as_affine(writer)
    for x, (_, ours) in zip(hidden, streams, strict=True):
        ours.add_(write(x))
    return reader, writer


def _inverse_size(x: Tensor) -> Tensor:
    return (x.square().mean(-1, keepdim=True) + NORM_EPSILON).rsqrt()


def _attend(x: Tensor) -> Tensor:
    query, key, value = x.view(-1, PATCHES, 3, HEADS, HEAD_WIDTH).permute(2, 0, 3, 1, 4)
    attended = functional.scaled_dot_product_attention(query, key, value, scale=1)
    return attended.transpose(1, 2).flatten(2)


def _write_attention(graph: Graph, x: Node, stacked: QuantisedLinear) -> Node:
    def heads(part: int, *order: int) -> Node:
        rows = slice(part * WIDTH, (part + 1) * WIDTH)
        layer = replace(
            stacked,
            levels=stacked.levels[rows],
            scales=stacked.scales[rows],
            bias=stacked.bias[rows],
        )
        split = graph.reshape(graph.quantised_linear(x, layer), 1, PATCHES, HEADS, HEAD_WIDTH)
        return graph.transpose(split, *order)

    weights = graph.softmax(graph.matmul(heads(0, 0, 2, 1, 3), heads(1, 0, 2, 3, 1)))
    attended = graph.matmul(weights, heads(2, 0, 2, 1, 3))
    return graph.reshape(graph.transpose(attended, 0, 2, 1, 3), 1, PATCHES, WIDTH)
